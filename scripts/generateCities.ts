import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeCityTables } from './cities/encodeCityTables';
import { fetchPlaceLines, fetchRegionNames } from './cities/fetchGeoNames';
import { parsePlace } from './cities/parsePlace';
import { selectCities } from './cities/selectCities';

const OUTPUT_PATH = path.join(__dirname, '../assets/data/cities.json');

const cities = selectCities(fetchPlaceLines().map(parsePlace));
const tables = encodeCityTables(cities, fetchRegionNames());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(tables, null, 2)}\n`);
console.log(`Wrote ${cities.length} cities`);
