import type { ReactElement } from 'react';

import { selectAlarmState } from '../../../libs/store/slices/alarmsSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { BlockerBanner } from '../../cook/BlockerBanner';
import { SchedulingFailureBanner } from '../../cook/SchedulingFailureBanner';

/** The most severe reason why the alarm may not ring. */
export function AlarmWarning(): ReactElement | null {
  const { permissionStatus, hasSchedulingFailed, isRequestingPermission } =
    useAppSelector(selectAlarmState);
  const blocker = permissionStatus?.blockers[0];

  if (hasSchedulingFailed) return <SchedulingFailureBanner />;
  if (blocker === undefined || isRequestingPermission) return null;
  return <BlockerBanner blocker={blocker} />;
}
