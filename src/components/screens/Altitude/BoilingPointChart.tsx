import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { SPACING } from '../../../libs/theme/layout';
import { MAX_ALTITUDE_M } from '../../../types/altitude';
import type { AltitudeUnit } from '../../../types/settings';
import { calculateBoilingPointC } from '../../../utils/boilingPoint';
import { AltitudeProfile } from '../../illustrations/AltitudeProfile';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

type BoilingPointChartProps = { altitudeM: number | null; unit: AltitudeUnit };

export function BoilingPointChart({ altitudeM, unit }: BoilingPointChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatAltitude, formatTemperature } = useFormatters();

  function formatBoilingPoint(atAltitudeM: number): string {
    return formatTemperature(calculateBoilingPointC(atAltitudeM));
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <Text color="textSecondary">{t('altitude.boilsAt')}</Text>
        <Text variant="heading" color={altitudeM === null ? 'textSecondary' : 'textPrimary'}>
          {altitudeM === null ? '–' : formatBoilingPoint(altitudeM)}
        </Text>
      </View>
      <AltitudeProfile altitudeM={altitudeM} markerLabel={t('altitude.yourKitchen')} />
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {`${t('altitude.seaLevel')}\n${formatBoilingPoint(0)}`}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {`${formatAltitude(MAX_ALTITUDE_M, unit)}\n${formatBoilingPoint(MAX_ALTITUDE_M)}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
