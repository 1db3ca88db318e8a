import {
  advanceCook,
  cancelEggs,
  dismissAddInAlert,
  extendCook,
  pauseCook,
  resumeCook,
  stopFinishAlarm,
} from './cookSession';
import {
  createFinishedCook,
  createRunningCook,
  createThreeEggCook,
  FIRM_C,
  JAMMY_C,
  RUNNY_C,
} from '../../test/cookFixtures';
import type { CookSession } from '../types/cook';

/** In seconds since the start. */
function getSchedule(cook: CookSession) {
  return {
    addAt: cook.eggs.map((egg) => Date.parse(egg.addAt) / 1000),
    endsAt: Date.parse(cook.endsAt) / 1000,
  };
}

function getEggStates(cook: CookSession) {
  return cook.eggs.map((egg) => egg.state);
}

function cancelOneEgg(cook: CookSession, eggId: string, nowMs: number): CookSession {
  const remainingCook = cancelEggs(cook, [eggId], nowMs);
  if (remainingCook === null) throw new Error(`eggId (${eggId}) must not be the last egg`);
  return remainingCook;
}

describe('createCookSession', () => {
  test('one egg goes in at Start and finishes after its cook time', () => {
    expect(getSchedule(createRunningCook())).toEqual({ addAt: [0], endsAt: 455 });
  });

  test('the deadlines are whole seconds', () => {
    expect(getSchedule(createRunningCook([JAMMY_C], 10_999))).toEqual({ addAt: [10], endsAt: 465 });
  });

  test('shorter eggs go in later, so that all finish together', () => {
    expect(getSchedule(createThreeEggCook())).toEqual({ addAt: [0, 290, 355], endsAt: 745 });
  });

  test('orders the eggs longest first and keeps their numbers from Timer Setup', () => {
    const cook = createRunningCook([RUNNY_C, FIRM_C, JAMMY_C]);

    expect(cook.eggs.map((egg) => egg.eggNumber)).toEqual([2, 3, 1]);
  });

  test('every egg with the longest time is cooking from Start', () => {
    const cook = createRunningCook([FIRM_C, RUNNY_C, FIRM_C]);

    expect(getEggStates(cook)).toEqual(['cooking', 'cooking', 'waiting']);
  });
});

describe('advanceCook', () => {
  test('returns the same object before the next deadline', () => {
    const cook = createThreeEggCook();

    expect(advanceCook(cook, 289_999)).toBe(cook);
  });

  test('an egg is due at its add-in time', () => {
    const cook = advanceCook(createThreeEggCook(), 290_000);

    expect(getEggStates(cook)).toEqual(['cooking', 'due', 'waiting']);
  });

  test('applies several overdue add-in times at once', () => {
    const cook = advanceCook(createThreeEggCook(), 400_000);

    expect(getEggStates(cook)).toEqual(['cooking', 'due', 'due']);
  });

  test('the cook is still running 1 ms before endsAt', () => {
    expect(advanceCook(createRunningCook(), 454_999).state).toBe('running');
  });

  test('the cook is finished at endsAt', () => {
    expect(advanceCook(createRunningCook(), 455_000).state).toBe('finished');
  });

  test('every egg is done at the finish, even if its add-in alert was not seen', () => {
    const cook = advanceCook(createThreeEggCook(), 745_000);

    expect(getEggStates(cook)).toEqual(['done', 'done', 'done']);
  });

  test('keeps endsAt when the finish is applied late', () => {
    expect(getSchedule(advanceCook(createRunningCook(), 9_000_000)).endsAt).toBe(455);
  });

  test('a paused cook does not finish', () => {
    expect(advanceCook(pauseCook(createRunningCook(), 0), 9_000_000).state).toBe('paused');
  });

  test('moves the pending deadlines when the clock is earlier than the start', () => {
    const { addAt, endsAt } = getSchedule(advanceCook(createThreeEggCook(), -1_000_000));

    expect([...addAt.slice(1), endsAt]).toEqual([-710, -645, -255]);
  });
});

describe('pauseCook', () => {
  test('stores the remaining time', () => {
    expect(pauseCook(createRunningCook(), 55_000)).toMatchObject({
      state: 'paused',
      pausedRemainingSeconds: 400,
    });
  });

  test('a second pause keeps the remaining time of the first', () => {
    const cook = pauseCook(createRunningCook(), 55_000);

    expect(pauseCook(cook, 100_000).pausedRemainingSeconds).toBe(400);
  });

  test('a pause in the last millisecond leaves one second', () => {
    expect(pauseCook(createRunningCook(), 454_999).pausedRemainingSeconds).toBe(1);
  });

  test('ignores a finished cook', () => {
    expect(pauseCook(createFinishedCook(), 456_000).state).toBe('finished');
  });
});

describe('resumeCook', () => {
  test('returns to the running state', () => {
    expect(resumeCook(pauseCook(createRunningCook(), 0), 5000)).toMatchObject({
      state: 'running',
      pausedRemainingSeconds: null,
    });
  });

  test('shifts endsAt and only the pending add-in times by the length of the pause', () => {
    const cook = pauseCook(createThreeEggCook(300_000), 300_000);

    expect(getSchedule(resumeCook(cook, 400_000))).toEqual({ addAt: [0, 290, 455], endsAt: 845 });
  });

  test('ignores a running cook', () => {
    expect(getSchedule(resumeCook(createRunningCook(), 100_500)).endsAt).toBe(455);
  });
});

describe('extendCook', () => {
  test('moves the finish and every pending add-in time by 30 s', () => {
    const cook = extendCook(createThreeEggCook(), 100_500);

    expect(getSchedule(cook)).toEqual({ addAt: [0, 320, 385], endsAt: 775 });
  });

  test('lengthens the cook time of only the eggs in the water', () => {
    const cook = extendCook(createThreeEggCook(300_000), 300_000);

    expect(cook.eggs.map((egg) => egg.cookSeconds)).toEqual([775, 485, 390]);
  });

  test('adds 30 s to a paused cook without resuming it', () => {
    expect(extendCook(pauseCook(createRunningCook(), 55_000), 90_000)).toMatchObject({
      state: 'paused',
      pausedRemainingSeconds: 430,
    });
  });

  test('30 s added during a pause, after the first egg was cancelled, remain on resume', () => {
    const cook = cancelOneEgg(pauseCook(createThreeEggCook(), 10_000), 'cook-1', 20_000);

    const resumedCook = resumeCook(extendCook(cook, 30_000), 100_000);

    expect(getSchedule(resumedCook).endsAt).toBe(100 + 455 + 30);
  });

  test('ignores a finished cook', () => {
    expect(getSchedule(extendCook(createFinishedCook(), 456_000)).endsAt).toBe(455);
  });
});

describe('cancelEggs', () => {
  test('cancelling a waiting egg keeps the schedule of the others', () => {
    const cook = cancelOneEgg(createThreeEggCook(), 'cook-2', 100_000);

    expect(getSchedule(cook)).toEqual({ addAt: [0, 355], endsAt: 745 });
  });

  test('cancelling the first egg keeps the schedule when another is in the water', () => {
    const cook = cancelOneEgg(createThreeEggCook(300_000), 'cook-1', 300_000);

    expect(getSchedule(cook)).toEqual({ addAt: [290, 355], endsAt: 745 });
  });

  test('cancelling the only egg in the water moves the schedule earlier', () => {
    const cook = cancelOneEgg(createThreeEggCook(), 'cook-1', 100_000);

    expect(getSchedule(cook)).toEqual({ addAt: [100, 165], endsAt: 555 });
  });

  test('cancelling the only egg in the water makes the next egg due', () => {
    const cook = cancelOneEgg(createThreeEggCook(), 'cook-1', 100_000);

    expect(getEggStates(cook)).toEqual(['due', 'waiting']);
  });

  test('cancelling the only egg in the water during a pause leaves the time of the next egg', () => {
    const cook = cancelOneEgg(pauseCook(createThreeEggCook(), 10_000), 'cook-1', 20_000);

    expect(cook).toMatchObject({ state: 'paused', pausedRemainingSeconds: 455 });
  });

  test('cancelling every egg ends the cook', () => {
    expect(cancelEggs(createThreeEggCook(), ['cook-1', 'cook-2', 'cook-3'], 0)).toBeNull();
  });

  test('ignores a finished cook', () => {
    expect(cancelEggs(createFinishedCook(), ['cook-1'], 456_000)?.eggs).toHaveLength(1);
  });
});

describe('dismissAddInAlert', () => {
  test('marks only the given eggs as cooking', () => {
    const cook = dismissAddInAlert(createThreeEggCook(400_000), ['cook-2']);

    expect(getEggStates(cook)).toEqual(['cooking', 'cooking', 'due']);
  });

  test('a late dismissal does not move the schedule', () => {
    const cook = dismissAddInAlert(createThreeEggCook(340_000), ['cook-2']);

    expect(getSchedule(cook)).toEqual({ addAt: [0, 290, 355], endsAt: 745 });
  });

  test('ignores an egg that is not due yet', () => {
    const cook = dismissAddInAlert(createThreeEggCook(), ['cook-2']);

    expect(getEggStates(cook)).toEqual(['cooking', 'waiting', 'waiting']);
  });
});

describe('stopFinishAlarm', () => {
  test('records the time of the first Stop only', () => {
    const cook = stopFinishAlarm(createFinishedCook(), 480_000);

    expect(stopFinishAlarm(cook, 490_000).alarmStoppedAt).toBe('1970-01-01T00:08:00.000Z');
  });

  test('ignores a running cook', () => {
    expect(stopFinishAlarm(createRunningCook(), 100_000).alarmStoppedAt).toBeNull();
  });
});
