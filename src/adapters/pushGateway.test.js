import * as Notifications from "expo-notifications";
import { createPushGateway } from "./pushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { targetPath: "cases/case-1/notes" };
let lastResponse;

const createNotification = (trigger) => ({ request: { content: { data: DATA }, trigger } });

const receiveNotification = (trigger) =>
  Notifications.addNotificationReceivedListener.mock.lastCall[0](createNotification(trigger));

const tapNotification = () => {
  lastResponse = { notification: createNotification(null) };
  Notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](lastResponse);
};

beforeEach(() => {
  jest.resetAllMocks();
  lastResponse = null;
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([true, false])("register returns %p, as the user answered", async (granted) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createPushGateway().register()).toBe(granted);
});

test("creates the Android channel before it asks for permission", async () => {
  await createPushGateway().register();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test("presents a notification immediately on the registered channel", async () => {
  const gateway = createPushGateway();
  await gateway.register();
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;

  await gateway.present({ id: "notification-1", title: "Mention", body: "Open it", data: DATA });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "notification-1",
    content: { title: "Mention", body: "Open it", data: DATA, sound: true },
    trigger: { channelId },
  });
});

test("shows a banner while the app is in the foreground", async () => {
  createPushGateway();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("delivers a remote message's data", () => {
  const listener = jest.fn();
  createPushGateway().onMessage(listener);

  receiveNotification({ type: "push" });

  expect(listener).toHaveBeenCalledWith(DATA);
});

test.each([null, { type: "channel" }])("does not echo a local notification (%j)", (trigger) => {
  const listener = jest.fn();
  createPushGateway().onMessage(listener);

  receiveNotification(trigger);

  expect(listener).not.toHaveBeenCalled();
});

test("delivers the tap that launched the app once", () => {
  const listener = jest.fn();
  const gateway = createPushGateway();
  tapNotification();

  gateway.onOpen(listener);
  gateway.onOpen(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test("does not repeat a delivered tap to the next subscriber", () => {
  const listener = jest.fn();
  const gateway = createPushGateway();
  gateway.onOpen(listener);
  tapNotification();

  gateway.onOpen(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test.each([
  ["onMessage", "addNotificationReceivedListener"],
  ["onOpen", "addNotificationResponseReceivedListener"],
])("%s returns a function that unsubscribes", (methodName, libraryMethodName) => {
  const remove = jest.fn();
  Notifications[libraryMethodName].mockReturnValue({ remove });
  const unsubscribe = createPushGateway()[methodName](jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
