import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createCook } from '../dev/sampleData';
import { createFreeScenario, createProScenario } from '../dev/scenarioBuilders';
import type { FakeAlarmScheduler } from './fakes/createFakeAlarmScheduler';
import type { FakeServices, Scenario } from './fakes/createFakeServices';
import {
  advanceSeconds,
  enterText,
  launchApp,
  pressButton,
  renderApp,
  setForeground,
  START_TIME_MS,
  terminateApp,
} from './renderApp';
import type { AlarmKind } from '../src/types/alarm';
import type { Services } from '../src/types/services';
import type { StoredState } from '../src/types/storedState';

/** Opens on Active Cook with a jammy egg, which takes 455 s in total. */
export function renderOneEggCook(
  remainingSeconds: number,
  storedState: Partial<StoredState> = {},
  behaviour: Omit<Scenario, 'storedState'> = {},
): Promise<FakeServices> {
  const cook = createCook([68], 455 - remainingSeconds);
  return renderApp(createFreeScenario({ cook, ...storedState }, behaviour));
}

/** Egg 1 (firm) takes 685 s. Egg 2 (jammy) is due after 230 s, and egg 3 (runny) after 295 s. */
export function renderThreeEggCook(elapsedSeconds: number): Promise<FakeServices> {
  return renderApp(createProScenario({ cook: createCook([78, 68, 64], elapsedSeconds) }));
}

export async function relaunchApp(
  services: Services,
  { afterSeconds } = { afterSeconds: 0 },
): Promise<void> {
  await terminateApp();
  await advanceSeconds(afterSeconds);
  await launchApp(services);
}

/** Moves the clock in the background without running timeouts, as in a suspended process. */
export async function suspendApp(services: FakeServices, seconds = 0): Promise<void> {
  await setForeground(services, false);
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setForeground(services, true);
}

/** The alarms that have not fired, each with its time in seconds after `START_TIME_MS`. */
export function getSchedule(alarmScheduler: FakeAlarmScheduler): [AlarmKind, number][] {
  return alarmScheduler
    .getScheduledAlarms()
    .map(({ kind, fireAtMs }) => [kind, (fireAtMs - START_TIME_MS) / 1000]);
}

export function getScheduleWithoutRepeats(
  alarmScheduler: FakeAlarmScheduler,
): [AlarmKind, number][] {
  return getSchedule(alarmScheduler).filter(([kind]) => kind !== 'repeat');
}

/** Taps the most recently delivered notification (`open`) or its button (`stop`). */
export async function respondToNotification(
  alarmScheduler: FakeAlarmScheduler,
  action: 'open' | 'stop',
): Promise<void> {
  const alarm = alarmScheduler.getDeliveredAlarms().at(-1);
  if (alarm === undefined) throw new Error('alarmScheduler has no delivered alarm');
  await act(() => alarmScheduler.sendResponse({ id: alarm.id, kind: alarm.kind, action }));
  await advanceSeconds(0);
}

export async function fireAccessibilityAction(
  role: string,
  name: string | RegExp,
  actionName: string,
): Promise<void> {
  const element = screen.getByRole(role, { name });
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function openHistoryFromDone(): Promise<void> {
  await pressButton('Stop');
  await pressButton('Back to timer');
  await pressButton('History');
}

/** The title of each History row, such as `Jammy · 07:35`. */
export function getHistoryTitles(): string[] {
  return screen.queryAllByText(/^\w+ · \d\d:\d\d$/).map((title) => title.props.children);
}

/** Starts and ends on Timer Setup. */
export async function changeAltitude(text: string): Promise<void> {
  await pressButton(/boils at/);
  await enterText('Your altitude', text);
  await pressButton('Save altitude');
}

/** Force-closes the app, then starts it as `respondToNotification` would. */
export async function launchFromNotification(
  services: FakeServices,
  action: 'open' | 'stop',
): Promise<void> {
  await terminateApp();
  await respondToNotification(services.alarmScheduler, action);
  await launchApp(services);
}

/** Starts on Timer Setup. */
export async function openAlarmTest(): Promise<void> {
  await pressButton('Settings');
  await pressButton('Test the alarm');
}

/** Unlike `pressButton`, does not wait for the promise that the button's handler returns. */
export async function pressButtonWithoutWaiting(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceSeconds(0);
}
