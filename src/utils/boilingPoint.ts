const SEA_LEVEL_BOILING_POINT_K = 373.15;
const ZERO_CELSIUS_K = 273.15;
const GAS_CONSTANT_J_PER_MOL_K = 8.314;
const VAPORISATION_ENTHALPY_J_PER_MOL = 40_660;

/** The standard atmosphere gives the pressure, and Clausius-Clapeyron the boiling point. */
export function calculateBoilingPointC(altitudeM: number): number {
  const pressureRatio = (1 - 2.25577e-5 * altitudeM) ** 5.25588;
  const inverseBoilingPointK =
    1 / SEA_LEVEL_BOILING_POINT_K -
    (GAS_CONSTANT_J_PER_MOL_K / VAPORISATION_ENTHALPY_J_PER_MOL) * Math.log(pressureRatio);
  return 1 / inverseBoilingPointK - ZERO_CELSIUS_K;
}
