import Droplets from 'lucide-react-native/icons/droplets';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectPermissionStatus } from '../../../libs/store/slices/alarmsSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import type { CookSession } from '../../../types/cook';
import { YolkCapNote } from '../../cook/YolkCapNote';
import { Banner } from '../../ui/Banner';

export function CookNotes({ cook }: { cook: CookSession }): ReactElement {
  const { t } = useTranslation();
  const permissionStatus = useAppSelector(selectPermissionStatus);
  // With a blocker, the warning above the countdown says more.
  const canBeMuted =
    permissionStatus?.delivery === 'notification' && permissionStatus.blockers.length === 0;

  return (
    <>
      {cook.eggs.some((egg) => egg.isCapped) && <YolkCapNote altitudeM={cook.altitudeM} />}
      {canBeMuted && <Banner variant="hint" icon={VolumeX} message={t('cook.silentModeHint')} />}
      {cook.state === 'running' && cook.eggs.length === 1 && (
        <Banner variant="hint" icon={Droplets} message={t('cook.hint')} />
      )}
    </>
  );
}
