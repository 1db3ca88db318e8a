import { resolveSeason } from './resolveSeason';

const JANUARY_MS = Date.parse('2027-01-09');

test('Off has no season', () => {
  expect(resolveSeason('off', 'GB', JANUARY_MS)).toBeNull();
});

test('a chosen season ignores the month and the region', () => {
  expect(resolveSeason('autumn', 'AU', JANUARY_MS)).toBe('autumn');
});

describe('Auto', () => {
  test.each([
    ['2027-02-28', 'winter', 'summer'],
    ['2027-03-01', 'spring', 'autumn'],
    ['2027-05-31', 'spring', 'autumn'],
    ['2027-06-01', 'summer', 'winter'],
    ['2027-08-31', 'summer', 'winter'],
    ['2027-09-01', 'autumn', 'spring'],
    ['2027-11-30', 'autumn', 'spring'],
    ['2027-12-01', 'winter', 'summer'],
  ])('%s is %s in the north and %s in the south', (date, northernSeason, southernSeason) => {
    expect(resolveSeason('auto', 'US', Date.parse(date))).toBe(northernSeason);
    expect(resolveSeason('auto', 'AU', Date.parse(date))).toBe(southernSeason);
  });

  test.each(['AR', 'BO', 'BR', 'CL', 'NZ', 'PE', 'ZA'])('January is summer in %s', (regionCode) => {
    expect(resolveSeason('auto', regionCode, JANUARY_MS)).toBe('summer');
  });

  test.each(['CO', 'ES', 'ET', 'MX', 'NP'])('January is winter in %s', (regionCode) => {
    expect(resolveSeason('auto', regionCode, JANUARY_MS)).toBe('winter');
  });

  test('an unknown region has the northern seasons', () => {
    expect(resolveSeason('auto', null, JANUARY_MS)).toBe('winter');
  });
});
