import { calculateBoilingPointC } from './boilingPoint';
import { roundToStep } from './math';
import { MAX_YOLK_TEMP_C, YOLK_TEMP_STEP_C } from '../types/egg';
import type { CookConditions, EggPlan, EggSize, EggSpec, StartTemperature } from '../types/egg';

export const NOMINAL_WEIGHTS_G: Record<EggSize, number> = { S: 50, M: 57, L: 64, XL: 71 };

const START_TEMPERATURES_C: Record<StartTemperature, number> = { fridge: 4, room: 21 };

/** In min/g^(2/3). docs/cook-time.md explains the calibration. */
const COOK_TIME_COEFFICIENT = 0.5;
const YOLK_BOUNDARY_FACTOR = 0.76;
const COOK_TIME_STEP_SECONDS = 5;

/** The time tends to infinity as the yolk temperature approaches the boiling point. */
const BOILING_POINT_MARGIN_C = 2;

export function getWeightG(spec: EggSpec): number {
  return spec.weightG ?? NOMINAL_WEIGHTS_G[spec.size];
}

export function calculateMaxYolkTempC(altitudeM: number): number {
  const limitC = calculateBoilingPointC(altitudeM) - BOILING_POINT_MARGIN_C;
  return Math.min(MAX_YOLK_TEMP_C, Math.floor(limitC / YOLK_TEMP_STEP_C) * YOLK_TEMP_STEP_C);
}

/** Applies the yolk temperature cap, then Williams' formula and the adjustment. */
export function planEgg(spec: EggSpec, { altitudeM, adjustmentPercent }: CookConditions): EggPlan {
  const boilingPointC = calculateBoilingPointC(altitudeM);
  const yolkTempC = Math.min(spec.yolkTempC, calculateMaxYolkTempC(altitudeM));
  const weightG = getWeightG(spec);
  const temperatureRatio =
    (START_TEMPERATURES_C[spec.startTemperature] - boilingPointC) / (yolkTempC - boilingPointC);
  const cookMinutes =
    COOK_TIME_COEFFICIENT * weightG ** (2 / 3) * Math.log(YOLK_BOUNDARY_FACTOR * temperatureRatio);
  const adjustedSeconds = cookMinutes * 60 * (1 + adjustmentPercent / 100);

  return {
    spec: { ...spec, yolkTempC },
    cookSeconds: roundToStep(adjustedSeconds, COOK_TIME_STEP_SECONDS),
    isCapped: yolkTempC < spec.yolkTempC,
  };
}

/** Positive when `plan` takes longer than the same egg at sea level. */
export function calculateSeaLevelDifferenceSeconds(
  plan: EggPlan,
  conditions: CookConditions,
): number {
  return plan.cookSeconds - planEgg(plan.spec, { ...conditions, altitudeM: 0 }).cookSeconds;
}
