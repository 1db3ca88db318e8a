import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useRemainingSeconds } from '../../../libs/hooks/useRemainingSeconds';
import { formatEggLabel, formatEggSpec } from '../../../libs/i18n/eggText';
import { formatSpokenDuration } from '../../../libs/i18n/formatSpokenDuration';
import { SPACING } from '../../../libs/theme/layout';
import type { ActiveEgg, CookSession } from '../../../types/cook';
import { getProgress } from '../../../utils/cookProgress';
import { formatDuration } from '../../../utils/duration';
import { EggThumbnail } from '../../illustrations/EggThumbnail';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';

type EggRowProps = { cook: CookSession; egg: ActiveEgg; onCancel(): void };

export function EggRow({ cook, egg, onCancel }: EggRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const remainingSeconds = useRemainingSeconds(cook);

  const isWaiting = egg.state === 'waiting';
  const seconds = isWaiting ? Math.max(0, remainingSeconds - egg.cookSeconds) : remainingSeconds;
  const progress = getProgress(egg.cookSeconds, remainingSeconds);
  const label = formatEggLabel(t, egg);
  const details = formatEggSpec(t, formatters, egg.spec);
  const spokenTime = t(isWaiting ? 'cook.addInSpoken' : 'common.timeLeft', {
    duration: formatSpokenDuration(t, seconds),
  });
  const activeVariant = cook.state === 'paused' ? 'paused' : 'cooking';

  return (
    <Card style={styles.card}>
      <ProgressRing size={54} progress={progress} variant={isWaiting ? 'waiting' : activeVariant}>
        <EggThumbnail height={33} yolkTempC={egg.spec.yolkTempC} cookProgress={progress} />
      </ProgressRing>
      <View accessible aria-label={`${label}, ${details}, ${spokenTime}`} style={styles.summary}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
        <View style={styles.time}>
          {isWaiting && (
            <Text variant="caption" color="onPrimaryContainer">
              {t('cook.addIn')}
            </Text>
          )}
          <Text variant="heading" color={isWaiting ? 'onPrimaryContainer' : 'textPrimary'}>
            {formatDuration(seconds)}
          </Text>
        </View>
      </View>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('cook.cancelEgg', { eggNumber: egg.eggNumber })}
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginLeft: 10,
  },
  labels: { flexGrow: 1, flexBasis: 96 },
  time: { alignItems: 'flex-end' },
});
