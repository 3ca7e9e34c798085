import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { createPrinter } from "./printer";

// expo-file-system runs on jest-expo's in-memory file system.
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const HTML = "<p>Custody record</p>";

beforeEach(() => {
  jest.resetAllMocks();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "generated.pdf");
    file.create();
    file.write(html);
    return { uri: file.uri };
  });
});

test("closing the print dialog is no error", async () => {
  printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });

  await expect(createPrinter().printHtml(HTML)).resolves.toBeUndefined();
});

test("reports a print job that fails", async () => {
  printAsync.mockRejectedValue(new Error("Printing job encountered an error"));

  await expect(createPrinter().printHtml(HTML)).rejects.toThrow("Printing job");
});

test("prints and shares with margins of 0.6 inches", async () => {
  const margin = expect.closeTo(43.2);
  const margins = { top: margin, right: margin, bottom: margin, left: margin };

  await createPrinter().printHtml(HTML);
  await createPrinter().sharePdf({ html: HTML, fileName: "record" });

  expect(printAsync).toHaveBeenCalledWith({ html: HTML, margins });
  expect(printToFileAsync).toHaveBeenCalledWith({ html: HTML, margins });
});

test("shares the rendered file", async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await createPrinter().sharePdf({ html: HTML, fileName: "record" });

  expect(sharedText).toBe(HTML);
});

test.each([
  ["record", "record.pdf"],
  ["record.pdf", "record.pdf"],
  ["2026/0142", "2026-0142.pdf"],
])("shares the file name %s as %s", async (fileName, expectedName) => {
  await createPrinter().sharePdf({ html: HTML, fileName });

  expect(new File(shareAsync.mock.lastCall[0]).name).toBe(expectedName);
});

test("leaves no file after sharing", async () => {
  await createPrinter().sharePdf({ html: HTML, fileName: "record" });

  expect(Paths.cache.list()).toEqual([]);
});

test("leaves no file when sharing fails", async () => {
  shareAsync.mockRejectedValue(new Error("Failed to share the file"));

  await expect(createPrinter().sharePdf({ html: HTML, fileName: "record" })).rejects.toThrow();

  expect(Paths.cache.list()).toEqual([]);
});

test("deletes at launch the file of a share that never ended", async () => {
  await new Promise((resolve) => {
    shareAsync.mockImplementation(() => new Promise(() => resolve()));
    createPrinter().sharePdf({ html: HTML, fileName: "record" });
  });

  createPrinter();

  expect(Paths.cache.list()).toEqual([]);
});

describe("on Android", () => {
  let platform;

  beforeEach(async () => {
    jest.useFakeTimers();
    platform = jest.replaceProperty(Platform, "OS", "android");
    await createPrinter().sharePdf({ html: HTML, fileName: "record" });
  });

  afterEach(() => {
    platform.restore();
    jest.useRealTimers();
  });

  test("the receiving app can still read the file when sharing returns", () => {
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(true);
  });

  test("leaves no file a minute later", () => {
    jest.advanceTimersByTime(60_000);

    expect(Paths.cache.list()).toEqual([]);
  });
});
