import * as SecureStore from "expo-secure-store";
import { createSecureStore } from "./secureStore";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "whenUnlockedThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("stores an item for this device only", async () => {
  await createSecureStore().setItem("databaseKey", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("databaseKey", "value", {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test("does not report a failed read as a missing item", async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error("User interaction is not allowed"));

  await expect(createSecureStore().getItem("databaseKey")).rejects.toThrow("not allowed");
});
