import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FinishTimeControls } from './FinishTimeControls';
import { useAnnouncement } from '../../../libs/hooks/useAnnouncement';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useRemainingSeconds } from '../../../libs/hooks/useRemainingSeconds';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { formatDoneness, formatEggSpec } from '../../../libs/i18n/eggText';
import { formatSpokenDuration } from '../../../libs/i18n/formatSpokenDuration';
import { SPACING } from '../../../libs/theme/layout';
import type { CookSession } from '../../../types/cook';
import { getProgress, getTotalSeconds } from '../../../utils/cookProgress';
import { DurationText } from '../../cook/DurationText';
import { Bubbles } from '../../illustrations/Bubbles';
import { EggCrossSection } from '../../illustrations/EggCrossSection';
import { FittedSquare } from '../../ui/FittedSquare';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';

/** The remaining times that a screen reader announces. */
const MILESTONES_SECONDS = [600, 300, 120, 60, 30, 10];

/** The remaining time. A single egg is shown large, inside its progress ring. */
export function Countdown({ cook }: { cook: CookSession }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isShort } = useScreenSize();
  const remainingSeconds = useRemainingSeconds(cook);
  const isPaused = cook.state === 'paused';
  const egg = cook.eggs.length === 1 ? cook.eggs[0] : undefined;
  const progress = getProgress(getTotalSeconds(cook.eggs), remainingSeconds);

  useAnnouncement(
    MILESTONES_SECONDS.includes(remainingSeconds)
      ? t('common.timeLeft', { duration: formatSpokenDuration(t, remainingSeconds) })
      : null,
  );

  return (
    <View style={styles.countdown}>
      {egg ? (
        <FittedSquare minSize={110} maxSize={320}>
          {(size) => (
            <ProgressRing size={size} progress={progress} variant={isPaused ? 'paused' : 'cooking'}>
              {!isPaused && <Bubbles size={size} />}
              <EggCrossSection
                height={size * 0.63}
                yolkTempC={egg.spec.yolkTempC}
                cookProgress={progress}
              />
            </ProgressRing>
          )}
        </FittedSquare>
      ) : (
        <Text color="textSecondary">{t('cook.allReadyIn')}</Text>
      )}
      <View style={egg && !isShort && styles.spacedTime}>
        <DurationText
          variant={isShort ? 'time' : 'timeLarge'}
          color={isPaused ? 'textSecondary' : 'textPrimary'}
          seconds={remainingSeconds}
        />
      </View>
      {egg && (
        <View style={[styles.eggSummary, isShort && styles.compactEggSummary]}>
          <Text variant="heading">{formatDoneness(t, egg.spec)}</Text>
          <Text variant="label" color="textSecondary" align="center">
            {formatEggSpec(t, formatters, egg.spec)}
          </Text>
        </View>
      )}
      <FinishTimeControls cook={cook} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  spacedTime: { marginTop: SPACING.md },
  eggSummary: { alignItems: 'center', paddingBottom: SPACING.sm },
  compactEggSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
