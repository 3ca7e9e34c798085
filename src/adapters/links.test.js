import { Linking, Platform } from "react-native";
import { createLinks } from "./links";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "https://maps.apple.com/?daddr=12%20King%20%26%20Bay%20%234"],
  ["android", "geo:0,0?q=12%20King%20%26%20Bay%20%234"],
])("opens directions on %s with the address encoded", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);

  await createLinks().openDirections("12 King & Bay #4");

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
