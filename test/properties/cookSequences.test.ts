import * as fc from 'fast-check';

import { advanceModel, applyStepToModel, getModelAlarms, MODEL_EGGS } from './cookModel';
import type { AlarmSummary, CookModel, EntrySummary, Step } from './cookModel';
import { createAppDriver } from './createAppDriver';
import { createProScenario } from '../../dev/scenarioBuilders';
import { expectNoAlarm, getStoredSlice } from '../deviceState';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeServices } from '../fakes/createFakeServices';

const RUN_OPTIONS = { seed: 20270109, numRuns: 150 };
const START_TIME_MS = Date.parse('2027-01-09T07:00:00Z');

/** Longer than the slowest scheduler needs for every queued call. */
const SETTLING_STEPS: Step[] = [{ type: 'foreground' }, { type: 'elapse', elapsedMs: 40_000 }];

const elapsedMsArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 3000 }),
  fc.integer({ min: 0, max: 400_000 }),
  // Directly after Start, these end at or just before an add-in time or a finish.
  fc.constantFrom(65_000, 289_999, 290_000, 355_000, 388_500, 390_000, 454_999, 745_000),
);

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('start'),
      eggs: fc.array(fc.constantFrom(...MODEL_EGGS), { minLength: 1, maxLength: 6 }),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('cancelEgg'),
      eggNumber: fc.integer({ min: 1, max: 6 }),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({ type: fc.constant('elapse'), elapsedMs: elapsedMsArbitrary }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('relaunch'), elapsedMs: elapsedMsArbitrary }),
  },
  {
    weight: 8,
    arbitrary: fc.record({ type: fc.constantFrom('pause', 'resume', 'extend', 'stop') }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('cancelAll', 'dismiss', 'background', 'foreground', 'toggleChime'),
    }),
  },
);

const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

/** Used in rotation, so that a later scheduler call can complete before an earlier one. */
const latenciesArbitrary = fc.array(fc.constantFrom(0, 50, 900, 6000), {
  minLength: 2,
  maxLength: 7,
});

type Outcome = { services: FakeServices; model: CookModel };

/** Applies `steps` to both the app and the model. */
async function runSteps(
  steps: Step[],
  latenciesMs: number[],
  checkStep?: (outcome: Outcome) => void,
): Promise<Outcome> {
  jest.useFakeTimers({ now: START_TIME_MS });
  const services = createFakeServices(createProScenario());
  const model: CookModel = {
    now: START_TIME_MS / 1000,
    cook: null,
    isChimeEnabled: false,
    history: [],
  };
  let callCount = 0;
  const app = await createAppDriver(
    services,
    () => latenciesMs[callCount++ % latenciesMs.length] ?? 0,
  );

  try {
    for (const step of steps) {
      await app.applyStep(step);
      advanceModel(model, Math.floor(Date.now() / 1000));
      applyStepToModel(model, step);
      checkStep?.({ services, model });
    }
  } finally {
    app.terminate();
  }
  return { services, model };
}

/** The app does not ask the system for an alarm less than 2 s ahead, so those are not compared. */
function expectRequiredAlarms({ services, model }: Outcome): void {
  const isSchedulable = ({ fireAt }: AlarmSummary) => fireAt * 1000 >= Date.now() + 2000;
  const scheduledAlarms = services.alarmScheduler
    .getScheduledAlarms()
    .map(({ kind, fireAtMs }) => ({ kind, fireAt: fireAtMs / 1000 }));

  expect(scheduledAlarms.filter(isSchedulable)).toEqual(
    getModelAlarms(model).filter(isSchedulable),
  );
}

function getStoredHistory(services: FakeServices): EntrySummary[] {
  const entries = getStoredSlice(services, 'history')?.entries ?? [];
  return entries.map(({ spec, cookSeconds, finishedAt }) => ({
    yolkTempC: spec.yolkTempC,
    cookSeconds,
    finishedAt: Date.parse(finishedAt) / 1000,
  }));
}

test('after every step, the scheduled alarms equal the required alarms', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await runSteps(steps, [0], expectRequiredAlarms);
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('once a slow scheduler has completed its calls, its alarms equal the required alarms', async () => {
  const property = fc.asyncProperty(
    stepsArbitrary,
    latenciesArbitrary,
    async (steps, latenciesMs) => {
      expectRequiredAlarms(await runSteps([...steps, ...SETTLING_STEPS], latenciesMs));
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});

test('each finished egg is in the stored history exactly once', async () => {
  const property = fc.asyncProperty(
    stepsArbitrary,
    latenciesArbitrary,
    async (steps, latenciesMs) => {
      const { services, model } = await runSteps([...steps, { type: 'foreground' }], latenciesMs);

      expect(getStoredHistory(services)).toEqual(model.history);
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});

test('ending the cook leaves no notification, sound or vibration', async () => {
  const endingSteps: Step[] = [{ type: 'cancelAll' }, { type: 'stop' }, ...SETTLING_STEPS];
  const property = fc.asyncProperty(
    stepsArbitrary,
    latenciesArbitrary,
    async (steps, latenciesMs) => {
      const { services } = await runSteps([...steps, ...endingSteps], latenciesMs);

      expectNoAlarm(services);
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});
