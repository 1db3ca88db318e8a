// The rules of a cook, written without the app's code. All times are whole seconds.

/** Large fridge eggs at 1,600 m. */
export const MODEL_EGGS = [
  { yolkTempC: 64, cookSeconds: 390 },
  { yolkTempC: 68, cookSeconds: 455 },
  { yolkTempC: 70, cookSeconds: 495 },
  { yolkTempC: 80, cookSeconds: 745 },
];

export type Step =
  | { type: 'start'; eggs: typeof MODEL_EGGS }
  | { type: 'cancelEgg'; eggNumber: number }
  | { type: 'elapse' | 'relaunch'; elapsedMs: number }
  | { type: 'pause' | 'resume' | 'extend' | 'cancelAll' | 'dismiss' | 'stop' }
  | { type: 'background' | 'foreground' | 'toggleChime' };

type ModelEgg = { eggNumber: number; yolkTempC: number; cookSeconds: number };
type ModelCook = { eggs: ModelEgg[]; remainingSeconds: number; isPaused: boolean };

export type AlarmSummary = { kind: string; fireAt: number };
export type EntrySummary = { yolkTempC: number; cookSeconds: number; finishedAt: number };

export type CookModel = {
  now: number;
  /** `remainingSeconds` is negative after the finish. Stop and cancel remove the cook. */
  cook: ModelCook | null;
  isChimeEnabled: boolean;
  /** Newest cook first, and within a cook the longest egg first. */
  history: EntrySummary[];
};

export function advanceModel(model: CookModel, now: number): void {
  const { cook } = model;
  const elapsedSeconds = now - model.now;
  model.now = now;
  if (cook === null || cook.isPaused) return;

  const wasRunning = cook.remainingSeconds > 0;
  cook.remainingSeconds -= elapsedSeconds;
  if (wasRunning && cook.remainingSeconds <= 0) {
    const finishedAt = now + cook.remainingSeconds;
    model.history.unshift(
      ...cook.eggs.map(({ yolkTempC, cookSeconds }) => ({ yolkTempC, cookSeconds, finishedAt })),
    );
  }
}

function applyStepToCook(cook: ModelCook, step: Step): ModelCook | null {
  if (cook.remainingSeconds <= 0) return step.type === 'stop' ? null : cook;

  switch (step.type) {
    case 'pause':
    case 'resume':
      return { ...cook, isPaused: step.type === 'pause' };
    case 'extend': {
      const eggs = cook.eggs.map((egg) => {
        const isInWater = egg.cookSeconds >= cook.remainingSeconds;
        return isInWater ? { ...egg, cookSeconds: egg.cookSeconds + 30 } : egg;
      });
      return { ...cook, eggs, remainingSeconds: cook.remainingSeconds + 30 };
    }
    case 'cancelEgg': {
      const eggs = cook.eggs.filter((egg) => egg.eggNumber !== step.eggNumber);
      const [longestEgg] = eggs;
      if (longestEgg === undefined) return null;
      const remainingSeconds = Math.min(cook.remainingSeconds, longestEgg.cookSeconds);
      return { ...cook, eggs, remainingSeconds };
    }
    case 'cancelAll':
      return null;
    default:
      return cook;
  }
}

export function applyStepToModel(model: CookModel, step: Step): void {
  if (step.type === 'toggleChime') {
    model.isChimeEnabled = !model.isChimeEnabled;
  } else if (step.type === 'start') {
    const eggs = step.eggs
      .map((egg, index) => ({ ...egg, eggNumber: index + 1 }))
      .sort((first, second) => second.cookSeconds - first.cookSeconds);
    const remainingSeconds = Math.max(...eggs.map((egg) => egg.cookSeconds));
    model.cook = { eggs, remainingSeconds, isPaused: false };
  } else if (model.cook !== null) {
    model.cook = applyStepToCook(model.cook, step);
  }
}

/** Includes the alarms whose time has passed. Earliest first. */
export function getModelAlarms({ now, cook, isChimeEnabled }: CookModel): AlarmSummary[] {
  if (cook === null || cook.isPaused) return [];

  const endsAt = now + cook.remainingSeconds;
  const addInTimes = new Set(cook.eggs.map((egg) => endsAt - egg.cookSeconds));
  return [
    ...[...addInTimes].map((fireAt) => ({ kind: 'addIn', fireAt })),
    ...(isChimeEnabled ? [{ kind: 'chime', fireAt: endsAt - 20 }] : []),
    { kind: 'finish', fireAt: endsAt },
    ...[30, 60, 90].map((delay) => ({ kind: 'repeat', fireAt: endsAt + delay })),
  ];
}
