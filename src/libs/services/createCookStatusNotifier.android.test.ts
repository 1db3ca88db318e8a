import * as Notifications from 'expo-notifications';

import { createCookStatusNotifier } from './createCookStatusNotifier';
import { resetNotificationsMock } from '../../../test/notificationFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/notificationFixtures').createNotificationsMock(),
);

const notifications = jest.mocked(Notifications);

beforeEach(resetNotificationsMock);

const STATUS = { title: 'Jammy egg', body: 'Ready at 8:07 AM', channelName: 'Cook in progress' };

test('shows a silent ongoing notification immediately', async () => {
  await createCookStatusNotifier().showStatus(STATUS);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'cookStatus',
    content: {
      title: 'Jammy egg',
      body: 'Ready at 8:07 AM',
      data: { kind: 'cookStatus' },
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: 'cookStatus.v1' },
  });
});

test('creates a default-importance channel without sound or vibration', async () => {
  await createCookStatusNotifier().showStatus(STATUS);

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('cookStatus.v1', {
    name: 'Cook in progress',
    importance: notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
});

test('dismisses a status shown by an earlier process', async () => {
  await createCookStatusNotifier().dismissStatus();

  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('cookStatus');
});
