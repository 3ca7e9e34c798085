import { setStringAsync } from "expo-clipboard";
import { createClipboard } from "./clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

test("copies the text as it is", () => {
  createClipboard().copyText("<b>O’Neill</b>");

  expect(setStringAsync).toHaveBeenCalledWith("<b>O’Neill</b>");
});
