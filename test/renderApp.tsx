import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CITY_DATA } from './cityData';
import { createFreeScenario } from '../dev/scenarioBuilders';
import { createFakeServices } from './fakes/createFakeServices';
import type { FakeServices, Scenario } from './fakes/createFakeServices';
import { App } from '../src/components/App';
import type { Services } from '../src/types/services';

/** Each test of a file that imports this module starts at this time, on fake timers. */
export const START_TIME_MS = Date.parse('2027-01-09T07:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
});

export async function advanceSeconds(seconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export async function launchApp(services: Services): Promise<void> {
  await render(<App services={services} />);
  await advanceSeconds(0);
}

/** Like a force-close. The fakes keep their state for the next `launchApp`. */
export async function terminateApp(): Promise<void> {
  await screen.unmount();
}

/** Alarms are delivered as on the preset's platform, without AlarmKit, unless `scenario` differs. */
export function createPlatformFakes(scenario: Scenario): FakeServices {
  const delivery = Platform.OS === 'android' ? 'alarmChannel' : 'notification';
  return createFakeServices({
    cityData: CITY_DATA,
    ...scenario,
    alarms: { delivery, ...scenario.alarms },
  });
}

export async function renderApp(scenario = createFreeScenario()): Promise<FakeServices> {
  const services = createPlatformFakes(scenario);
  await launchApp(services);
  return services;
}

export async function setForeground(services: FakeServices, isForeground: boolean): Promise<void> {
  await act(() => services.appLifecycle.setForeground(isForeground));
  await advanceSeconds(0);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceSeconds(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** The native slider is hidden from accessibility queries, so it is found by its test id. */
export async function fireSliderEvent(
  eventName: 'valueChange' | 'slidingComplete',
  yolkTempC: number,
): Promise<void> {
  await fireEvent(
    screen.getByTestId('nativeDonenessSlider', { includeHiddenElements: true }),
    eventName,
    yolkTempC,
  );
}

/** The native back button is not in the rendered tree, so this fires the event that it causes. */
export async function goBack(): Promise<void> {
  const topScreen = screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1);
  await act(() => topScreen?.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}
