import * as Notifications from 'expo-notifications';

import { createCookStatusNotifier } from './createCookStatusNotifier';
import { resetNotificationsMock } from '../../../test/notificationFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/notificationFixtures').createNotificationsMock(),
);

const notifications = jest.mocked(Notifications);

beforeEach(resetNotificationsMock);

test('shows no notification', async () => {
  await createCookStatusNotifier().showStatus({
    title: 'Egg',
    body: 'Paused',
    channelName: 'Cook',
  });

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('dismisses no notification', async () => {
  await createCookStatusNotifier().dismissStatus();

  expect(notifications.dismissNotificationAsync).not.toHaveBeenCalled();
});
