import type { EggSpec } from '../../../types/egg';
import { createCookSession } from '../../../utils/cookSession';
import { cookStarted } from '../actions';
import { selectCookConditions } from '../selectors/selectCookConditions';
import { selectCookInProgress } from '../slices/cookSlice';
import { selectIsProActive } from '../slices/entitlementSlice';
import type { AppThunk } from '../storeTypes';
import { advanceTime } from './timeThunks';

type StartCookResult = 'started' | 'requiresPro' | 'cookInProgress';

export function startCook(
  specs: EggSpec[],
  { shouldReplace }: { shouldReplace: boolean },
): AppThunk<StartCookResult> {
  return (dispatch, getState, { createId }) => {
    const nowMs = Date.now();
    dispatch(advanceTime(nowMs));

    const state = getState();
    if (specs.length > 1 && !selectIsProActive(state)) return 'requiresPro';
    if (selectCookInProgress(state) && !shouldReplace) return 'cookInProgress';

    const cook = createCookSession(createId(), specs, selectCookConditions(state), nowMs);
    dispatch(cookStarted({ cook, specs }));
    return 'started';
  };
}
