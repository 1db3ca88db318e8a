import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenSize } from '../../libs/hooks/useScreenSize';
import { altitudeSaved } from '../../libs/store/slices/altitudeSlice';
import { useAppDispatch } from '../../libs/store/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../libs/theme/typography';
import { DONENESS_PRESETS_C } from '../../utils/doneness';
import { EggCrossSection } from '../illustrations/EggCrossSection';
import { MountainScene } from '../illustrations/MountainScene';
import { Sky } from '../illustrations/Sky';
import { useAppNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { FittedSquare } from '../ui/FittedSquare';
import { Icon } from '../ui/Icon';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isShort } = useScreenSize();
  const paddingTop = useSafeAreaInsets().top + (isShort ? SPACING.sm : 2 * SPACING.xxl);

  function skipAltitude(): void {
    dispatch(
      altitudeSaved({
        reading: { altitudeM: 0, source: 'default', accuracyM: null },
        nowMs: Date.now(),
      }),
    );
  }

  return (
    <ScrollScreen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            icon={LocateFixed}
            label={t('altitude.useLocation')}
            onPress={() => navigation.navigate('Altitude', { shouldLocate: true })}
          />
          <Button
            variant="secondary"
            label={t('firstRun.enterAltitude')}
            onPress={() => navigation.navigate('Altitude')}
          />
          <View>
            <Button variant="link" size="small" label={t('firstRun.skip')} onPress={skipAltitude} />
            <View style={styles.privacyNote}>
              <Icon icon={Lock} size={14} color="textSecondary" />
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                style={styles.privacyText}
              >
                {t('firstRun.privacy')}
              </Text>
            </View>
          </View>
        </>
      }
    >
      <View style={[styles.scene, { paddingTop }]}>
        <Sky season={null} />
        <MountainScene season={null} />
        <FittedSquare align="flex-end" minSize={96} maxSize={256}>
          {(size) => <EggCrossSection height={size} yolkTempC={DONENESS_PRESETS_C.runny} />}
        </FittedSquare>
      </View>
      <View style={[styles.introduction, !isShort && styles.regularIntroduction]}>
        <Text variant={isShort ? 'title' : 'headline'} role="heading" align="center">
          {t('firstRun.title')}
        </Text>
        <Text variant={isShort ? 'label' : 'bodyLarge'} color="textSecondary" align="center">
          {t('firstRun.message')}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  scene: { flexGrow: 1 },
  introduction: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  regularIntroduction: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl,
  },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
