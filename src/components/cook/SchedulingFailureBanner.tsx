import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { alarmSyncRequested } from '../../libs/store/actions';
import { useAppDispatch } from '../../libs/store/storeHooks';
import { Banner } from '../ui/Banner';

export function SchedulingFailureBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      variant="error"
      icon={TriangleAlert}
      message={t('cook.schedulingFailed')}
      action={{ label: t('common.tryAgain'), onPress: () => dispatch(alarmSyncRequested()) }}
    />
  );
}
