import type { UnknownAction } from '@reduxjs/toolkit';

import { appLaunched } from '../actions';
import type { RootState } from '../storeTypes';

type ListenerPredicate = (
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
) => boolean;

/** Matches the launch, and each action that changes the result of one of `selectors`. */
export function createChangePredicate(
  ...selectors: ((state: RootState) => unknown)[]
): ListenerPredicate {
  return (action, state, previousState) =>
    appLaunched.match(action) ||
    selectors.some((selector) => selector(state) !== selector(previousState));
}
