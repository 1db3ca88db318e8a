import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeCityTables } from './cities/encodeCityTables';
import { fetchPlaceLines, fetchRegionNames } from './cities/fetchGeoNames';
import { parsePlace } from './cities/parsePlace';
import { selectCities } from './cities/selectCities';

const OUTPUT_PATH = path.join(__dirname, '../assets/data/cities.txt');

const cities = selectCities(fetchPlaceLines().map(parsePlace));
writeFileSync(OUTPUT_PATH, encodeCityTables(cities, fetchRegionNames()));
console.log(`Wrote ${cities.length} cities`);
