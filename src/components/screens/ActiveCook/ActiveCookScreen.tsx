import { useIsFocused } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ComponentRef, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { AlarmWarning } from './AlarmWarning';
import { CancelConfirmation } from './CancelConfirmation';
import { CookNotes } from './CookNotes';
import { Countdown } from './Countdown';
import { EggRow } from './EggRow';
import { useKeepAwake } from '../../../libs/hooks/useKeepAwake';
import { formatCookTitle } from '../../../libs/i18n/eggText';
import {
  cookPaused,
  cookResumed,
  selectCookInProgress,
} from '../../../libs/store/slices/cookSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { applyAtCurrentTime } from '../../../libs/store/thunks/timeThunks';
import { SPACING } from '../../../libs/theme/layout';
import type { ActiveEgg, CookSession } from '../../../types/cook';
import { getDueEggs } from '../../../utils/cookProgress';
import { AddInAlert } from '../../cook/AddInAlert';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/ScrollScreen';

function ActiveCook({ cook }: { cook: CookSession }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [eggsToCancel, setEggsToCancel] = useState<ActiveEgg[] | null>(null);
  const title = formatCookTitle(t, cook);
  const dueEggs = getDueEggs(cook);
  const hasDueEggs = dueEggs.length > 0;
  const hasSeveralEggs = cook.eggs.length > 1;
  const isPaused = cook.state === 'paused';

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useEffect(() => {
    if (hasDueEggs) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasDueEggs]);

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t(hasSeveralEggs ? 'cook.cancelAll' : 'cook.cancel')}
        onPress={() => setEggsToCancel(cook.eggs)}
        style={styles.action}
      />
      <Button
        variant={isPaused ? 'primary' : 'inverse'}
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'cook.resume' : 'cook.pause')}
        onPress={() => dispatch(applyAtCurrentTime(isPaused ? cookResumed : cookPaused))}
        style={styles.action}
      />
    </View>
  );

  return (
    <>
      <ScrollScreen scrollRef={scrollRef} footer={footer} contentStyle={styles.content}>
        <AlarmWarning />
        <Countdown cook={cook} />
        {hasDueEggs && <AddInAlert eggs={dueEggs} />}
        {isPaused && <Banner variant="warning" icon={Droplets} message={t('cook.pausedHint')} />}
        {hasSeveralEggs &&
          cook.eggs.map((egg) => (
            <EggRow key={egg.id} cook={cook} egg={egg} onCancel={() => setEggsToCancel([egg])} />
          ))}
        <CookNotes cook={cook} />
      </ScrollScreen>
      {eggsToCancel && (
        <CancelConfirmation cook={cook} eggs={eggsToCancel} onClose={() => setEggsToCancel(null)} />
      )}
    </>
  );
}

export function ActiveCookScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const cook = useAppSelector(selectCookInProgress);
  useKeepAwake(isFocused);

  useEffect(() => {
    if (cook === null && isFocused) navigation.popToTop();
  }, [cook, isFocused, navigation]);

  return cook && <ActiveCook cook={cook} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACING.sm },
});
