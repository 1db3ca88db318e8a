export type Place = {
  name: string;
  featureCode: string;
  countryCode: string;
  /** The country code and the first-level division code, such as `US.CO` or `BO.04`. */
  regionCode: string;
  population: number;
  elevationM: number | null;
};

const COLUMN_INDICES = {
  name: 1,
  featureCode: 7,
  countryCode: 8,
  divisionCode: 10,
  population: 14,
  recordedElevation: 15,
  terrainElevation: 16,
};

const UNKNOWN_ELEVATION = '-9999';
const MAX_ELEVATION_DIFFERENCE_M = 200;

function parseElevationM(field: string): number | null {
  return field === '' || field === UNKNOWN_ELEVATION ? null : Number(field);
}

/** Some recorded values are wrong: Baikonur has 730 m where the terrain model has 91 m. */
function selectElevationM(recordedM: number | null, terrainM: number | null): number | null {
  if (recordedM === null || terrainM === null) {
    return recordedM ?? terrainM;
  }
  return Math.abs(recordedM - terrainM) > MAX_ELEVATION_DIFFERENCE_M ? terrainM : recordedM;
}

/** Parses one line of the GeoNames `cities500` table. */
export function parsePlace(line: string): Place {
  const fields = line.split('\t');

  function getField(column: keyof typeof COLUMN_INDICES): string {
    return fields[COLUMN_INDICES[column]] ?? '';
  }

  return {
    name: getField('name'),
    featureCode: getField('featureCode'),
    countryCode: getField('countryCode'),
    regionCode: `${getField('countryCode')}.${getField('divisionCode')}`,
    population: Number(getField('population')),
    elevationM: selectElevationM(
      parseElevationM(getField('recordedElevation')),
      parseElevationM(getField('terrainElevation')),
    ),
  };
}
