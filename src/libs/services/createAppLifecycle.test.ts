import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from './createAppLifecycle';

const remove = jest.fn();
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

function getReportedValues(states: AppStateStatus[]): boolean[] {
  const values: boolean[] = [];
  createAppLifecycle().addForegroundListener((isForeground) => values.push(isForeground));
  states.forEach((state) => addEventListener.mock.lastCall?.[1](state));
  return values;
}

test('reports leaving the app and returning to it', () => {
  expect(getReportedValues(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('reports only the end of an inactive period', () => {
  expect(getReportedValues(['inactive', 'active'])).toEqual([true]);
});

test('removes the subscription on unsubscribe', () => {
  const unsubscribe = createAppLifecycle().addForegroundListener(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
