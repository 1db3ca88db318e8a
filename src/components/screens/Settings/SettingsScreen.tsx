import BellDot from 'lucide-react-native/icons/bell-dot';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import Music from 'lucide-react-native/icons/music';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KitchenSection } from './KitchenSection';
import { ProStatusCard } from './ProStatusCard';
import { RestorePurchaseRow } from './RestorePurchaseRow';
import { selectSettings, settingsChanged } from '../../../libs/store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { THEME_PREFERENCES } from '../../../types/settings';
import { CHIME_LEAD_SECONDS } from '../../../utils/alarmSchedule';
import type { ScreenProps } from '../../navigation/routes';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <ScrollScreen>
      <ProStatusCard />
      <KitchenSection />
      <ListSection title={t('settings.alarmSection')}>
        <LinkRow
          icon={Music}
          label={t('settings.sound')}
          value={t(`sound.${settings.alarmSound}`)}
          onPress={() => navigation.navigate('AlarmSound')}
        />
        <SwitchRow
          icon={Vibrate}
          label={t('settings.vibration')}
          value={settings.isVibrationEnabled}
          onChange={(isVibrationEnabled) => dispatch(settingsChanged({ isVibrationEnabled }))}
        />
        <SwitchRow
          icon={BellDot}
          label={t('settings.chime', { seconds: CHIME_LEAD_SECONDS })}
          value={settings.isChimeEnabled}
          onChange={(isChimeEnabled) => dispatch(settingsChanged({ isChimeEnabled }))}
        />
        <LinkRow
          icon={BellRing}
          label={t('alarmTest.title')}
          onPress={() => navigation.navigate('AlarmTest')}
        />
      </ListSection>
      <ListSection title={t('settings.lookSection')}>
        <ListRow icon={SunMoon} label={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            segments={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={settings.theme}
            onSelect={(theme) => dispatch(settingsChanged({ theme }))}
            style={styles.themeControl}
          />
        </ListRow>
        <LinkRow
          icon={Leaf}
          label={t('settings.seasonalLook')}
          value={t(`season.${settings.seasonalTheme}`)}
          onPress={() => navigation.navigate('SeasonalLook')}
        />
      </ListSection>
      <ListSection title={t('common.appName')}>
        <LinkRow
          icon={Info}
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <RestorePurchaseRow />
      </ListSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  themeControl: { flexGrow: 1, flexBasis: 200, maxWidth: 224 },
});
