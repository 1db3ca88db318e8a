import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { formatDoneness, formatEggLabel, joinDetails } from '../../../libs/i18n/eggText';
import { formatSpokenDuration } from '../../../libs/i18n/formatSpokenDuration';
import { eggSelected, selectEggSetup } from '../../../libs/store/slices/eggSetupSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../../libs/theme/layout';
import type { CookConditions, EggPlan, EggSpec } from '../../../types/egg';
import { planEgg } from '../../../utils/cookTime';
import { formatDuration } from '../../../utils/duration';
import { EggThumbnail } from '../../illustrations/EggThumbnail';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MAX_FONT_SCALE = 1.15;

type EggTabProps = {
  index: number;
  requestedSpec: EggSpec;
  conditions: CookConditions;
  isSelected: boolean;
  hasNames: boolean;
};

/** Memoised, so that a slider step renders only the selected tab. */
const EggTab = memo(function EggTab({
  index,
  requestedSpec,
  conditions,
  isSelected,
  hasNames,
}: EggTabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { spec, cookSeconds } = planEgg(requestedSpec, conditions);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatEggLabel(t, { eggNumber: index + 1, spec })}, ${formatSpokenDuration(t, cookSeconds)}`}
      onPress={() => dispatch(eggSelected(index))}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      {hasNames && <EggThumbnail height={28} yolkTempC={spec.yolkTempC} />}
      <View style={[styles.labels, !hasNames && styles.centredLabels]}>
        <View style={styles.title}>
          {!hasNames && <EggThumbnail height={22} yolkTempC={spec.yolkTempC} />}
          <Text
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.labels}
          >
            {hasNames ? joinDetails(String(index + 1), formatDoneness(t, spec)) : index + 1}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDuration(cookSeconds)}
        </Text>
      </View>
    </Touchable>
  );
});

type EggTabsProps = { selectedPlan: EggPlan; conditions: CookConditions };

export function EggTabs({ selectedPlan, conditions }: EggTabsProps): ReactElement | null {
  const styles = useStyles();
  const { isNarrow } = useScreenSize();
  const { specs, selectedIndex } = useAppSelector(selectEggSetup);
  if (specs.length === 1) return null;

  // With more eggs, a tab has room only for the egg's number and time.
  const hasNames = specs.length <= (isNarrow ? 2 : 3);

  return (
    <View role="tablist" style={[styles.tabs, { gap: hasNames ? 6 : SPACING.xs }]}>
      {specs.map((spec, index) => (
        <EggTab
          key={index}
          index={index}
          requestedSpec={index === selectedIndex ? selectedPlan.spec : spec}
          conditions={conditions}
          isSelected={index === selectedIndex}
          hasNames={hasNames}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 52,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderWidth: 2, borderColor: colors.accent },
  labels: { flexShrink: 1 },
  centredLabels: { alignItems: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
