import { getDayStartMs, groupEntriesByDay, recordCook } from './history';
import { createFinishedCook, FIRM_C, RUNNY_C } from '../../test/cookFixtures';
import type { CookSession } from '../types/cook';
import type { History } from '../types/history';

const EMPTY_HISTORY: History = { entries: [], lastRecordedCookId: null };

/** Records a one-egg cook for each element of `cooks`, oldest first. */
function recordCooks(cooks: Partial<CookSession>[]): History {
  return cooks
    .map((overrides) => ({ ...createFinishedCook(), ...overrides }))
    .reduce(recordCook, EMPTY_HISTORY);
}

describe('recordCook', () => {
  test('an entry has the egg, the conditions of its cook, and endsAt as its finish time', () => {
    expect(recordCooks([{ adjustmentPercent: 5 }]).entries).toEqual([
      {
        id: 'cook-1',
        cookId: 'cook',
        spec: { size: 'L', weightG: null, startTemperature: 'fridge', yolkTempC: 68 },
        altitudeM: 1600,
        adjustmentPercent: 5,
        cookSeconds: 455,
        finishedAt: '1970-01-01T00:07:35.000Z',
        rating: null,
      },
    ]);
  });

  test('each egg has an entry with its own cook time', () => {
    const { entries } = recordCook(EMPTY_HISTORY, createFinishedCook([FIRM_C, RUNNY_C]));

    expect(entries.map((entry) => entry.cookSeconds)).toEqual([745, 390]);
  });

  test('the newest cook is first', () => {
    const { entries } = recordCooks([{ id: 'older' }, { id: 'newer' }]);

    expect(entries.map((entry) => entry.cookId)).toEqual(['newer', 'older']);
  });

  test('the 101st entry displaces the oldest', () => {
    const cooks = Array.from({ length: 101 }, (_, index) => ({ id: `cook${index + 1}` }));

    const { entries } = recordCooks(cooks);

    expect(entries).toHaveLength(100);
    expect(entries.at(-1)?.cookId).toBe('cook2');
  });

  test('ignores a cook that is already in history', () => {
    expect(recordCooks([{ id: 'first' }, { id: 'second' }, { id: 'first' }]).entries).toHaveLength(
      2,
    );
  });

  test('does not record the last cook again after its entry is deleted', () => {
    const cook = createFinishedCook();
    const history = { ...recordCook(EMPTY_HISTORY, cook), entries: [] };

    expect(recordCook(history, cook).entries).toEqual([]);
  });
});

test('getDayStartMs is the preceding midnight', () => {
  expect(getDayStartMs(Date.parse('2027-01-09T23:59:59.999Z'))).toBe(Date.parse('2027-01-09'));
});

describe('groupEntriesByDay', () => {
  test('splits the entries at midnight and keeps their order', () => {
    const { entries } = recordCooks([
      { id: 'first', endsAt: '2027-01-08T23:59:59.000Z' },
      { id: 'second', endsAt: '2027-01-09T00:00:00.000Z' },
      { id: 'third', endsAt: '2027-01-09T07:00:00.000Z' },
    ]);

    expect(groupEntriesByDay(entries)).toMatchObject([
      {
        dayStartMs: Date.parse('2027-01-09'),
        entries: [{ cookId: 'third' }, { cookId: 'second' }],
      },
      { dayStartMs: Date.parse('2027-01-08'), entries: [{ cookId: 'first' }] },
    ]);
  });

  test('a day occurs once when a clock change has interleaved its entries with another day', () => {
    const { entries } = recordCooks([
      { id: 'first', endsAt: '2027-01-09T07:00:00.000Z' },
      { id: 'second', endsAt: '2027-01-08T07:00:00.000Z' },
      { id: 'third', endsAt: '2027-01-09T08:00:00.000Z' },
    ]);

    expect(groupEntriesByDay(entries)).toHaveLength(2);
  });
});
