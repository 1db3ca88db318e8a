import { useEffect, useState } from 'react';

import { useServices } from '../../../libs/RuntimeContext';
import { selectLocale } from '../../../libs/store/slices/deviceSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import type { CityIndex } from '../../../types/city';
import { parseCityIndex } from '../../../utils/parseCityIndex';

/** The index is in memory only while the calling component is mounted. */
export function useCityIndex(): CityIndex | 'loading' | 'failed' {
  const { readCityData } = useServices();
  const { language } = useAppSelector(selectLocale);
  const [cityIndex, setCityIndex] = useState<CityIndex | 'loading' | 'failed'>('loading');

  useEffect(() => {
    readCityData()
      .then((text) => setCityIndex(parseCityIndex(text, language)))
      .catch(() => setCityIndex('failed'));
  }, [language, readCityData]);

  return cityIndex;
}
