import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { selectAltitudeM } from '../../../libs/store/slices/altitudeSlice';
import { selectSettings, settingsChanged } from '../../../libs/store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { ALTITUDE_UNITS, TEMPERATURE_UNITS } from '../../../types/settings';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function KitchenSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatAltitude, formatSignedPercent } = useFormatters();
  const settings = useAppSelector(selectSettings);
  const altitudeM = useAppSelector(selectAltitudeM);

  return (
    <ListSection title={t('settings.kitchenSection')}>
      <LinkRow
        icon={MountainSnow}
        label={t('altitude.title')}
        value={formatAltitude(altitudeM)}
        onPress={() => navigation.navigate('Altitude')}
      />
      <ListRow icon={Thermometer} label={t('settings.temperatureUnit')}>
        <SegmentedControl
          label={t('settings.temperatureUnit')}
          segments={TEMPERATURE_UNITS.map((value) => ({
            value,
            label: `°${value}`,
            accessibilityLabel: t(`unit.${value}`),
          }))}
          value={settings.temperatureUnit}
          onSelect={(temperatureUnit) => dispatch(settingsChanged({ temperatureUnit }))}
          style={styles.unitControl}
        />
      </ListRow>
      <ListRow icon={Ruler} label={t('settings.altitudeUnit')}>
        <SegmentedControl
          label={t('settings.altitudeUnit')}
          segments={ALTITUDE_UNITS.map((value) => ({
            value,
            label: value,
            accessibilityLabel: t(`unit.${value}`),
          }))}
          value={settings.altitudeUnit}
          onSelect={(altitudeUnit) => dispatch(settingsChanged({ altitudeUnit }))}
          style={styles.unitControl}
        />
      </ListRow>
      {settings.adjustmentPercent !== 0 && (
        <ListRow
          icon={SlidersHorizontal}
          label={t('settings.adjustment')}
          description={t('setup.adjustment', {
            percent: formatSignedPercent(settings.adjustmentPercent),
          })}
        >
          <Button
            variant="tonal"
            size="small"
            label={t('settings.resetAdjustment')}
            onPress={() => dispatch(settingsChanged({ adjustmentPercent: 0 }))}
          />
        </ListRow>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  unitControl: { flexGrow: 1, flexBasis: 96, maxWidth: 112 },
});
