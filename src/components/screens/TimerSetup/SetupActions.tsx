import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SaveFavouriteSheet } from './SaveFavouriteSheet';
import { TileButton } from './TileButton';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { selectCookConditions } from '../../../libs/store/selectors/selectCookConditions';
import { eggAdded, selectEggSetup } from '../../../libs/store/slices/eggSetupSlice';
import { selectIsProActive } from '../../../libs/store/slices/entitlementSlice';
import { selectIsFavouriteLimitReached } from '../../../libs/store/slices/favouritesSlice';
import { noticeRaised } from '../../../libs/store/slices/noticeSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { SPACING } from '../../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../../libs/theme/typography';
import { MAX_EGG_COUNT } from '../../../types/egg';
import { getFirstEggNumbers } from '../../../utils/cookProgress';
import { planEgg } from '../../../utils/cookTime';
import { useStartCook } from '../../cook/useStartCook';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

export function SetupActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestStart, replaceConfirmation } = useStartCook();
  const { isNarrow } = useScreenSize();
  const { specs } = useAppSelector(selectEggSetup);
  const conditions = useAppSelector(selectCookConditions);
  const isProActive = useAppSelector(selectIsProActive);
  const isFavouriteLimitReached = useAppSelector(selectIsFavouriteLimitReached);
  const [isSavingFavourite, setIsSavingFavourite] = useState(false);

  function saveFavourite(): void {
    if (!isProActive) navigation.navigate('Upsell');
    else if (isFavouriteLimitReached) dispatch(noticeRaised('favouriteLimit'));
    else setIsSavingFavourite(true);
  }

  function addEgg(): void {
    if (!isProActive) navigation.navigate('Upsell');
    else if (specs.length === MAX_EGG_COUNT) dispatch(noticeRaised('eggLimit'));
    else dispatch(eggAdded());
  }

  function formatStartHint(): string {
    if (specs.length === 1) return t('setup.startHint.onlyEgg');
    const eggNumbers = getFirstEggNumbers(specs.map((spec) => planEgg(spec, conditions)));
    if (eggNumbers.length === specs.length) return t('setup.startHint.allEggs');
    return t(eggNumbers.length === 1 ? 'setup.startHint.firstEgg' : 'setup.startHint.firstEggs', {
      eggNumbers: eggNumbers.join(', '),
    });
  }

  return (
    <View>
      <View style={styles.buttons}>
        <TileButton icon={Heart} label={t('setup.saveFavourite')} onPress={saveFavourite} />
        <TileButton icon={Plus} label={t('setup.addEgg')} onPress={addEgg} />
        <Button
          icon={isNarrow && specs.length > 1 ? undefined : Play}
          label={
            specs.length === 1
              ? t('setup.start')
              : t('setup.startSeveral', { eggCount: specs.length })
          }
          onPress={() => requestStart(specs)}
          style={styles.start}
        />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.hint}
      >
        {formatStartHint()}
      </Text>
      {isSavingFavourite && <SaveFavouriteSheet onClose={() => setIsSavingFavourite(false)} />}
      {replaceConfirmation}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 6 },
  start: { flex: 1, paddingHorizontal: SPACING.sm },
  hint: { marginTop: SPACING.sm },
});
