// Only the native module is fake, so Notifee's own validation checks each call.

const CONTENT = {
  title: 'Reminder',
  body: '<b>Fish</b> & chips',
  deepLink: 'tuckaway://item/1?reminder=2&at=3',
};
const TIME = new Date('2099-05-01T09:00:00Z');

function createFakeNativeModule() {
  const settings = { authorizationStatus: 1, android: { alarm: 1 } };
  return {
    ANDROID_API_LEVEL: 34,
    settings,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn(async () => settings),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
  };
}

/** Notifee reads the platform when it is first imported. */
function loadNotifications(platform) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  const nativeModule = createFakeNativeModule();
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const library = jest.requireActual('@notifee/react-native');
  jest.spyOn(library.default, 'onForegroundEvent');
  jest.spyOn(library.default, 'onBackgroundEvent');
  const { createNotifications } = jest.requireActual(
    '../../src/device/native/notifications',
  );
  return { notifications: createNotifications(), nativeModule, library };
}

it.each([
  ['android', '&lt;b&gt;Fish&lt;/b&gt; &amp; chips'],
  ['ios', '<b>Fish</b> & chips'],
])('keeps markup in a title as text on %s', async (platform, expectedBody) => {
  const { notifications, nativeModule } = loadNotifications(platform);

  await notifications.showNotification(CONTENT);

  expect(nativeModule.displayNotification.mock.lastCall[0].body).toBe(
    expectedBody,
  );
});

it('schedules a notification that opens the app, identified by its link', async () => {
  const { notifications, nativeModule } = loadNotifications('android');

  await notifications.scheduleNotification(CONTENT, TIME);

  expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
    {
      id: CONTENT.deepLink,
      android: {
        channelId: 'reminders',
        pressAction: { launchActivity: 'default' },
      },
    },
    { timestamp: TIME.getTime() },
  ]);
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, uses %s', async (alarmSetting, expectedType) => {
  const { notifications, nativeModule, library } = loadNotifications('android');
  nativeModule.settings.android.alarm =
    library.AndroidNotificationSetting[alarmSetting];

  await notifications.scheduleNotification(CONTENT, TIME);

  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager.type).toBe(library.AlarmType[expectedType]);
});

it('schedules a time that has just passed', async () => {
  const { notifications, nativeModule } = loadNotifications('ios');

  await notifications.scheduleNotification(CONTENT, new Date());

  expect(nativeModule.createTriggerNotification).toHaveBeenCalled();
});

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps the status %s to isAllowed: %s', async (status, isAllowed) => {
  const { notifications, nativeModule, library } = loadNotifications('ios');
  nativeModule.settings.authorizationStatus =
    library.AuthorizationStatus[status];

  expect(await notifications.requestPermission()).toEqual({
    isAllowed,
    canScheduleExactly: true,
  });
});

it('opens the notification settings directly on Android', async () => {
  const { notifications, nativeModule } = loadNotifications('android');

  await notifications.openSettings();

  expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
});

it('treats a blocked Android channel as not allowed', async () => {
  const { notifications, nativeModule } = loadNotifications('android');
  nativeModule.isChannelBlocked.mockResolvedValue(true);

  expect((await notifications.getSettings()).isAllowed).toBe(false);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports only presses from %s',
  async method => {
    const { notifications, library } = loadNotifications('android');
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    const [handleEvent] = library.default[method].mock.lastCall;
    const detail = { notification: { id: CONTENT.deepLink } };

    await handleEvent({ type: library.EventType.DELIVERED, detail });
    await handleEvent({ type: library.EventType.PRESS, detail });

    expect(listener.mock.calls).toEqual([[CONTENT.deepLink]]);
  },
);

it('reports the tap that launched the app', async () => {
  const { notifications, nativeModule } = loadNotifications('android');
  nativeModule.getInitialNotification.mockResolvedValue({
    notification: { id: CONTENT.deepLink },
  });

  const deepLink = await new Promise(resolve =>
    notifications.subscribeToTaps(resolve),
  );

  expect(deepLink).toBe(CONTENT.deepLink);
});

it('reports a tap that arrived before the subscription, once', () => {
  const { notifications, library } = loadNotifications('ios');
  const listener = jest.fn();
  const [handleEvent] = library.default.onForegroundEvent.mock.lastCall;
  handleEvent({
    type: library.EventType.PRESS,
    detail: { notification: { id: CONTENT.deepLink } },
  });

  const unsubscribe = notifications.subscribeToTaps(listener);
  unsubscribe();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[CONTENT.deepLink]]);
});
