import { Camera } from "expo-camera";
import { createCamera } from "./camera";

describe.each([
  ["getPermission", "getCameraPermissionsAsync"],
  ["requestPermission", "requestCameraPermissionsAsync"],
])("%s", (methodName, libraryMethodName) => {
  test.each([
    [{ status: "granted", canAskAgain: true }, "granted"],
    [{ status: "undetermined", canAskAgain: true }, "undetermined"],
    [{ status: "denied", canAskAgain: true }, "denied"],
    [{ status: "denied", canAskAgain: false }, "blocked"],
  ])("reports %j as %s", async (response, expectedState) => {
    jest.spyOn(Camera, libraryMethodName).mockResolvedValue(response);

    expect(await createCamera()[methodName]()).toBe(expectedState);
  });
});
