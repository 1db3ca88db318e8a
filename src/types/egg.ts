import * as v from 'valibot';

export const EGG_SIZES = ['S', 'M', 'L', 'XL'] as const;
export const START_TEMPERATURES = ['fridge', 'room'] as const;
export const DONENESS_LEVELS = ['runny', 'jammy', 'medium', 'firm'] as const;

export const MIN_YOLK_TEMP_C = 62;
export const MAX_YOLK_TEMP_C = 80;
export const YOLK_TEMP_STEP_C = 0.5;
export const MIN_WEIGHT_G = 35;
export const MAX_WEIGHT_G = 90;
export const MAX_EGG_COUNT = 6;

export const eggSpecSchema = v.object({
  size: v.picklist(EGG_SIZES),
  /** Overrides the nominal weight of `size` when not null. */
  weightG: v.nullable(v.pipe(v.number(), v.minValue(MIN_WEIGHT_G), v.maxValue(MAX_WEIGHT_G))),
  startTemperature: v.picklist(START_TEMPERATURES),
  yolkTempC: v.pipe(v.number(), v.minValue(MIN_YOLK_TEMP_C), v.maxValue(MAX_YOLK_TEMP_C)),
});

export const eggSetupSchema = v.pipe(
  v.object({
    specs: v.pipe(v.array(eggSpecSchema), v.maxLength(MAX_EGG_COUNT)),
    selectedIndex: v.number(),
  }),
  v.check(({ specs, selectedIndex }) => specs[selectedIndex] !== undefined),
);

export type EggSize = (typeof EGG_SIZES)[number];
export type StartTemperature = (typeof START_TEMPERATURES)[number];
export type Doneness = (typeof DONENESS_LEVELS)[number];
export type EggSpec = v.InferOutput<typeof eggSpecSchema>;
export type EggSetup = v.InferOutput<typeof eggSetupSchema>;

/** The inputs of the cook time that do not belong to the egg. */
export type CookConditions = { altitudeM: number; adjustmentPercent: number };

/** An egg under given `CookConditions`: `spec.yolkTempC` is capped for the altitude. */
export type EggPlan = { spec: EggSpec; cookSeconds: number; isCapped: boolean };
