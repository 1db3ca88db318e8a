import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../libs/hooks/useFormatters';
import { calculateBoilingPointC } from '../../utils/boilingPoint';
import { calculateMaxYolkTempC } from '../../utils/cookTime';
import { Banner } from '../ui/Banner';

export function YolkCapNote({ altitudeM }: { altitudeM: number }): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  return (
    <Banner
      variant="hint"
      icon={Info}
      message={t('setup.capNote', {
        boilingPoint: formatTemperature(calculateBoilingPointC(altitudeM)),
        maxTemperature: formatTemperature(calculateMaxYolkTempC(altitudeM)),
      })}
    />
  );
}
