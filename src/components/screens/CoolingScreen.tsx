import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useClockValue } from '../../libs/hooks/useClockValue';
import { useKeepAwake } from '../../libs/hooks/useKeepAwake';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { SPACING } from '../../libs/theme/layout';
import type { CookSession } from '../../types/cook';
import { getProgress } from '../../utils/cookProgress';
import { getCoolingSeconds, getRemainingCoolingSeconds } from '../../utils/cooling';
import { DurationText } from '../cook/DurationText';
import { RatingPicker } from '../cook/RatingPicker';
import { EggGroup } from '../illustrations/EggGroup';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FittedSquare } from '../ui/FittedSquare';
import { IconButton } from '../ui/IconButton';
import { ProgressRing } from '../ui/ProgressRing';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';

function CoolingCountdown({ cook }: { cook: CookSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingSeconds = useClockValue((nowMs) => getRemainingCoolingSeconds(cook, nowMs));
  const status = t(remainingSeconds > 0 ? 'cooling.inProgress' : 'cooling.finished');
  useKeepAwake(remainingSeconds > 0);
  useAnnouncement(status);

  return (
    <View style={styles.countdown}>
      <FittedSquare minSize={96} maxSize={288}>
        {(size) => (
          <ProgressRing
            size={size}
            variant="cooling"
            progress={getProgress(getCoolingSeconds(cook), remainingSeconds)}
          >
            <EggGroup size={size} yolkTempsC={cook.eggs.map((egg) => egg.spec.yolkTempC)} />
          </ProgressRing>
        )}
      </FittedSquare>
      <DurationText variant="display" seconds={remainingSeconds} />
      <Text color="textSecondary" align="center">
        {status}
      </Text>
    </View>
  );
}

type CoolingScreenProps = { cook: CookSession; onClose(): void; onBackToTimer(): void };

export function CoolingScreen({ cook, onClose, onBackToTimer }: CoolingScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollScreen footer={<Button label={t('cooling.backToTimer')} onPress={onBackToTimer} />}>
        <CoolingCountdown cook={cook} />
        <Card>
          <RatingPicker
            cookId={cook.id}
            adjustmentPercent={cook.adjustmentPercent}
            specs={cook.eggs.map((egg) => egg.spec)}
            hint={t('rating.laterHint')}
          />
        </Card>
      </ScrollScreen>
      <View style={[styles.closeButton, { top }]}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  countdown: { flexGrow: 1, alignItems: 'center', paddingBottom: '4%' },
  closeButton: { position: 'absolute', left: SPACING.sm },
}));
