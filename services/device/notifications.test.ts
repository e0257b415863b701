import * as ExpoNotifications from 'expo-notifications';
import { AppState } from 'react-native';

import type { PlannedNotification } from '@/lib/notifications/planned-notification';

import { createDeviceNotifications } from './notifications';

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;
const NOW = 1_000_000;
let nativeCalls: string[];

function createPlanned(id: string, fireAt = NOW + 60_000): PlannedNotification {
  return { id, channel: 'timer', fireAt, title: 'Title', body: 'Body', href: '/' };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  nativeCalls = [];
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  native.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  native.cancelScheduledNotificationAsync.mockImplementation(async (id: string) =>
    nativeCalls.push(`cancel ${id}`),
  );
  native.scheduleNotificationAsync.mockImplementation(async (request: { identifier: string }) =>
    nativeCalls.push(`schedule ${request.identifier}`),
  );
});

afterEach(() => jest.restoreAllMocks());

test('the first plan cancels stale requests and schedules stored ones again', async () => {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'a' },
    { identifier: 'stale' },
  ]);

  await createDeviceNotifications().replacePending([createPlanned('a')]);

  expect(nativeCalls).toEqual(['cancel stale', 'schedule a']);
});

test('overlapping plans apply in call order and skip what is unchanged', async () => {
  const { replacePending } = createDeviceNotifications();

  await Promise.all([
    replacePending([createPlanned('a'), createPlanned('b')]),
    replacePending([createPlanned('a'), createPlanned('c')]),
  ]);

  expect(nativeCalls).toEqual(['schedule a', 'schedule b', 'cancel b', 'schedule c']);
});

test('the first plan after a return to the foreground schedules everything again', async () => {
  const { replacePending } = createDeviceNotifications();
  await replacePending([createPlanned('a')]);

  jest.mocked(AppState.addEventListener).mock.calls[0]?.[1]('active');
  await replacePending([createPlanned('a')]);

  expect(nativeCalls).toEqual(['schedule a', 'schedule a']);
});

test('a rejected request is repeated by the next plan and does not stop the others', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  native.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  const { replacePending } = createDeviceNotifications();

  await replacePending([createPlanned('a'), createPlanned('b')]);
  await replacePending([createPlanned('a'), createPlanned('b')]);

  expect(nativeCalls).toEqual(['schedule b', 'schedule a']);
});

test('a plan made without the permission is scheduled once it is granted', async () => {
  native.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
  const { replacePending } = createDeviceNotifications();

  await replacePending([createPlanned('a')]);
  expect(nativeCalls).toEqual([]);

  await replacePending([createPlanned('a')]);
  expect(nativeCalls).toEqual(['schedule a']);
});

test.each([
  [1_060_001, 1_061_000],
  [1_000_300, 1_002_000],
])('a notification for %i triggers at %i', async (fireAt, date) => {
  await createDeviceNotifications().replacePending([createPlanned('a', fireAt)]);

  expect(native.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { trigger: { date, channelId: 'timer' } },
  ]);
});

test('a weekly notification on Sunday gets a repeating trigger for weekday 1', async () => {
  const weeklyTime = { weekday: 0, hour: 18, minute: 30 };

  await createDeviceNotifications().replacePending([{ ...createPlanned('a'), weeklyTime }]);

  expect(native.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { trigger: { type: 'weekly', weekday: 1, hour: 18, minute: 30, channelId: 'timer' } },
  ]);
});

test('notifications switched off in Android Settings are not granted', async () => {
  native.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: true,
    canAskAgain: true,
  });

  expect(await createDeviceNotifications().getPermission()).toEqual({
    granted: false,
    canAskAgain: false,
  });
});

test.each([
  ['timer', false],
  ['letters', true],
])('in the foreground, shouldPlaySound for the %s channel is %s', async (channel, isShown) => {
  createDeviceNotifications();
  const [handler] = native.setNotificationHandler.mock.lastCall;

  expect(
    await handler.handleNotification({ request: { content: { data: { channel } } } }),
  ).toMatchObject({ shouldPlaySound: isShown, shouldShowBanner: isShown });
});

test('the tap that launched the app is reported and cleared', () => {
  native.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { href: '/diary/1' } } } },
  });
  const listener = jest.fn();

  createDeviceNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/diary/1']]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
