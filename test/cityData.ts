import { readFileSync } from 'node:fs';

export const CITY_DATA = readFileSync(require.resolve('../assets/data/cities.txt'), 'utf8');
