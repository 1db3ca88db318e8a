import { parseAltitudeInput } from './parseAltitudeInput';

test('a number without a unit is in the selected unit', () => {
  expect(parseAltitudeInput('1,600', 'm')).toEqual({ error: null, unit: 'm', altitudeM: 1600 });
});

test('feet are converted to unrounded metres', () => {
  expect(parseAltitudeInput('5,280', 'ft')).toMatchObject({
    altitudeM: expect.closeTo(1609.344, 6),
  });
});

test.each(['5280ft', '5,280 ft.', '5280 FEET', "5280'", '5280′', '5.280 pies'])(
  '%j is in feet although metres are selected',
  (text) => {
    expect(parseAltitudeInput(text, 'm')).toEqual({
      error: null,
      unit: 'ft',
      altitudeM: expect.closeTo(1609.344, 6),
    });
  },
);

test.each([
  '2640 m',
  '2,640 metres',
  '2640 meters',
  '2.640 metros',
  '2640 mts',
  '2640 masl',
  '2640 msnm',
  '2.640 m s. n. m.',
])('%j is in metres although feet are selected', (text) => {
  expect(parseAltitudeInput(text, 'ft')).toEqual({ error: null, unit: 'm', altitudeM: 2640 });
});

test.each(['−400 m', '0 m', '6,000 m', '−1,312 ft', '19,685 ft'])('%j is in range', (text) => {
  expect(parseAltitudeInput(text, 'm').error).toBeNull();
});

test.each(['−401 m', '6,000.1 m', '9,000 m', '−1,313 ft', '19,686 ft'])(
  '%j is out of range',
  (text) => {
    expect(parseAltitudeInput(text, 'm').error).toBe('outOfRange');
  },
);

test('a range error has the typed unit', () => {
  expect(parseAltitudeInput('30000 ft', 'm')).toEqual({ error: 'outOfRange', unit: 'ft' });
});

test('a syntax error has the selected unit', () => {
  expect(parseAltitudeInput('1 mile', 'ft')).toEqual({ error: 'unknownUnit', unit: 'ft' });
});
