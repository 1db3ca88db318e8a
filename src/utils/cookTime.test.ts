import { calculateBoilingPointC } from './boilingPoint';
import {
  calculateMaxYolkTempC,
  calculateSeaLevelDifferenceSeconds,
  getWeightG,
  planEgg,
} from './cookTime';
import type { CookConditions, EggSize, EggSpec, StartTemperature } from '../types/egg';

type CookTimeCase = [
  altitudeM: number,
  size: EggSize,
  startTemperature: StartTemperature,
  yolkTempC: number,
  expectedBoilingPointC: number,
  expectedSeconds: number,
];

const COOK_TIME_CASES: CookTimeCase[] = [
  [0, 'L', 'fridge', 64, 100.0, 340],
  [0, 'L', 'fridge', 68, 100.0, 395],
  [0, 'L', 'fridge', 70, 100.0, 425],
  [0, 'L', 'fridge', 78, 100.0, 575],
  [0, 'L', 'fridge', 80, 100.0, 620],
  [1600, 'L', 'fridge', 64, 94.6, 390],
  [1600, 'L', 'fridge', 68, 94.6, 455],
  [1600, 'L', 'fridge', 70, 94.6, 495],
  [1600, 'L', 'fridge', 78, 94.6, 685],
  [1600, 'L', 'fridge', 80, 94.6, 745],
  [-400, 'S', 'room', 62, 101.3, 180],
  [520, 'M', 'room', 66.5, 98.2, 275],
  [2240, 'XL', 'fridge', 72.5, 92.4, 625],
  [3640, 'M', 'fridge', 68, 87.6, 520],
  [5260, 'L', 'fridge', 80, 82.0, 1625],
  [5270, 'L', 'fridge', 80, 82.0, 1525],
  [6000, 'XL', 'fridge', 80, 79.4, 1625],
];

/** Takes 425 s at sea level. */
const LARGE_EGG: EggSpec = { size: 'L', weightG: null, startTemperature: 'fridge', yolkTempC: 70 };

function createConditions(altitudeM: number, adjustmentPercent = 0): CookConditions {
  return { altitudeM, adjustmentPercent };
}

describe('planEgg', () => {
  test.each(COOK_TIME_CASES)(
    '%d m, size %s, %s, yolk %d °C: water boils at %d °C and the egg takes %d s',
    (altitudeM, size, startTemperature, yolkTempC, expectedBoilingPointC, expectedSeconds) => {
      const spec = { size, weightG: null, startTemperature, yolkTempC };

      expect(calculateBoilingPointC(altitudeM)).toBeCloseTo(expectedBoilingPointC, 1);
      expect(planEgg(spec, createConditions(altitudeM)).cookSeconds).toBe(expectedSeconds);
    },
  );

  test.each([
    [35, 285],
    [64, 425],
    [90, 535],
  ])('an exact weight of %d g overrides the size and takes %d s', (weightG, expectedSeconds) => {
    const plan = planEgg({ ...LARGE_EGG, size: 'S', weightG }, createConditions(0));

    expect(plan.cookSeconds).toBe(expectedSeconds);
  });

  test.each([
    [-20, 340],
    [5, 450],
    [20, 510],
  ])(
    'an adjustment of %d percent applies before rounding and gives %d s',
    (percent, expectedSeconds) => {
      expect(planEgg(LARGE_EGG, createConditions(0, percent)).cookSeconds).toBe(expectedSeconds);
    },
  );

  test('lowers a yolk temperature above the cap and reports it', () => {
    const plan = planEgg({ ...LARGE_EGG, yolkTempC: 80 }, createConditions(6000));

    expect(plan).toMatchObject({ spec: { yolkTempC: 77 }, isCapped: true });
  });

  test('does not report a yolk temperature equal to the cap as capped', () => {
    expect(planEgg({ ...LARGE_EGG, yolkTempC: 77 }, createConditions(6000)).isCapped).toBe(false);
  });

  test('does not modify the spec that it caps', () => {
    const savedSpec = { ...LARGE_EGG, yolkTempC: 80 };

    planEgg(savedSpec, createConditions(6000));

    expect(savedSpec.yolkTempC).toBe(80);
  });
});

describe('getWeightG', () => {
  test.each<[EggSize, number]>([
    ['S', 50],
    ['M', 57],
    ['L', 64],
    ['XL', 71],
  ])('size %s weighs %d g', (size, expectedWeightG) => {
    expect(getWeightG({ ...LARGE_EGG, size })).toBe(expectedWeightG);
  });
});

describe('calculateMaxYolkTempC', () => {
  test.each([
    [0, 80],
    [5260, 80],
    [5270, 79.5],
    [6000, 77],
  ])('at %d m the cap is %d °C', (altitudeM, expectedTempC) => {
    expect(calculateMaxYolkTempC(altitudeM)).toBe(expectedTempC);
  });
});

describe('calculateSeaLevelDifferenceSeconds', () => {
  function calculateDifference(spec: EggSpec, conditions: CookConditions): number {
    return calculateSeaLevelDifferenceSeconds(planEgg(spec, conditions), conditions);
  }

  test.each([
    [1600, 70],
    [0, 0],
    [-400, -15],
  ])('at %d m the difference is %d s', (altitudeM, expectedSeconds) => {
    expect(calculateDifference(LARGE_EGG, createConditions(altitudeM))).toBe(expectedSeconds);
  });

  test('does not attribute the adjustment to the altitude', () => {
    expect(calculateDifference(LARGE_EGG, createConditions(0, 20))).toBe(0);
  });
});
