import { parsePlace } from './parsePlace';

test.each([
  { recorded: '1609', terrain: '1636', expectedM: 1609 },
  { recorded: '0', terrain: '12', expectedM: 0 },
  { recorded: '', terrain: '2240', expectedM: 2240 },
  { recorded: '730', terrain: '91', expectedM: 91 },
  { recorded: '5', terrain: '-9999', expectedM: 5 },
  { recorded: '', terrain: '-9999', expectedM: null },
])(
  'elevationM is $expectedM for recorded $recorded and terrain $terrain',
  ({ recorded, terrain, expectedM }) => {
    const line = `${'\t'.repeat(15)}${recorded}\t${terrain}`;

    expect(parsePlace(line).elevationM).toBe(expectedM);
  },
);
