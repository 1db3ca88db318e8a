import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useClockValue } from '../../libs/hooks/useClockValue';
import { formatAddInTitle, formatEggLabels } from '../../libs/i18n/eggText';
import { addInAlertDismissed } from '../../libs/store/slices/cookSlice';
import { useAppDispatch } from '../../libs/store/storeHooks';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';
import { ThemeContext } from '../../libs/theme/ThemeContext';
import type { ActiveEgg } from '../../types/cook';
import { formatDuration } from '../../utils/duration';
import { getSecondsSince } from '../../utils/time';
import { EggThumbnail } from '../illustrations/EggThumbnail';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** `eggs` are the due eggs. The card is yellow in both themes, so its content is always light. */
export function AddInAlert({ eggs }: { eggs: ActiveEgg[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const overdueSeconds = useClockValue((nowMs) =>
    Math.max(...eggs.map((egg) => getSecondsSince(egg.addAt, nowMs))),
  );
  const title = formatAddInTitle(t, eggs);
  const eggLabels = formatEggLabels(t, eggs);
  useAnnouncement(`${title}. ${eggLabels}`);

  return (
    <ThemeContext value="light">
      <View style={styles.card}>
        <View style={styles.summary}>
          {eggs[0] && <EggThumbnail height={54} yolkTempC={eggs[0].spec.yolkTempC} />}
          <View accessible role="alert" style={styles.text}>
            <Text variant="heading">{title}</Text>
            <Text variant="labelStrong">{eggLabels}</Text>
            <Text variant="caption">
              {t('addIn.dueAgo', { duration: formatDuration(overdueSeconds) })}
            </Text>
          </View>
        </View>
        <Button
          variant="inverse"
          label={t('addIn.confirm')}
          onPress={() => dispatch(addInAlertDismissed(eggs))}
          style={styles.button}
        />
      </View>
    </ThemeContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  // The button grows only when it has wrapped to a line of its own.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  button: { flexGrow: 1 },
}));
