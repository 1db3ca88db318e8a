import { useEffect, useRef } from 'react';
import type { ComponentRef, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useClockValue } from '../../libs/hooks/useClockValue';
import { useKeepAwake } from '../../libs/hooks/useKeepAwake';
import { formatReadyMessage } from '../../libs/i18n/eggText';
import { useServices } from '../../libs/RuntimeContext';
import { ALARM_GRADIENT } from '../../libs/theme/colors';
import { RADII, SPACING } from '../../libs/theme/layout';
import { ThemeContext } from '../../libs/theme/ThemeContext';
import type { CookSession } from '../../types/cook';
import { STALE_FINISH_SECONDS } from '../../utils/cooling';
import { formatDuration, formatDurationWithUnits } from '../../utils/duration';
import { getSecondsSince } from '../../utils/time';
import { EggGroup } from '../illustrations/EggGroup';
import { PulsingRings } from '../illustrations/PulsingRings';
import { VerticalGradient } from '../illustrations/VerticalGradient';
import { Button } from '../ui/Button';
import { FittedSquare } from '../ui/FittedSquare';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';

/** A screen reader picks its own first element when a window appears, so ours must come later. */
const FOCUS_DELAY_MS = 400;

function FinishSummary({ cook }: { cook: CookSession }): ReactElement {
  const { t } = useTranslation();
  const elapsedSeconds = useClockValue((nowMs) => getSecondsSince(cook.endsAt, nowMs));
  const isStale = elapsedSeconds >= STALE_FINISH_SECONDS;
  const duration = isStale
    ? formatDurationWithUnits(elapsedSeconds - (elapsedSeconds % 60))
    : formatDuration(elapsedSeconds);

  return (
    <View style={styles.summary}>
      <Text variant="display" role="heading" align="center">
        {t('done.title')}
      </Text>
      <Text variant="bodyLarge" align="center">
        {isStale ? t('done.staleMessage') : formatReadyMessage(t, cook.eggs)}
      </Text>
      <View style={styles.elapsedTime}>
        <Text variant="labelStrong" align="center" style={styles.tabularText}>
          {t('done.finishedAgo', { duration })}
        </Text>
      </View>
    </View>
  );
}

export function DoneScreen({ cook, onStop }: { cook: CookSession; onStop(): void }): ReactElement {
  const { t } = useTranslation();
  const { focusScreenReader } = useServices();
  const paddingTop = useSafeAreaInsets().top;
  const stopButtonRef = useRef<ComponentRef<typeof View>>(null);
  useKeepAwake(true);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (stopButtonRef.current) focusScreenReader(stopButtonRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [focusScreenReader]);

  return (
    <ThemeContext value="light">
      <View style={[styles.screen, { paddingTop }]}>
        <StatusBar barStyle="dark-content" />
        <VerticalGradient topColor={ALARM_GRADIENT[0]} bottomColor={ALARM_GRADIENT[1]} />
        <ScrollScreen
          footerEdge="clip"
          footer={
            <Button
              ref={stopButtonRef}
              variant="inverse"
              size="large"
              label={t('done.stop')}
              accessibilityHint={formatReadyMessage(t, cook.eggs)}
              onPress={onStop}
            />
          }
        >
          <FittedSquare minSize={140} maxSize={380}>
            {(size) => (
              <>
                <PulsingRings size={size} />
                <EggGroup size={size} yolkTempsC={cook.eggs.map((egg) => egg.spec.yolkTempC)} />
              </>
            )}
          </FittedSquare>
          <FinishSummary cook={cook} />
        </ScrollScreen>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: ALARM_GRADIENT[0] },
  summary: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: '10%',
  },
  elapsedTime: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: 'rgba(255, 255, 255, 0.4)',
  },
  tabularText: { fontVariant: ['tabular-nums'] },
});
