import {
  CONFIRMATION_WINDOW_MS,
  createReadConfirmer,
  createRepeatFilter,
  REPEAT_INTERVAL_MS,
} from "./readFilter.js";

let time;
const getTime = () => time;

beforeEach(() => {
  time = 0;
});

describe("createReadConfirmer", () => {
  test.each([
    ["two equal reads confirm the canonical code", ["fh-1", "FH-1"], [null, "FH-1"]],
    ["a misread between two good reads is dropped", ["FH-1", "FH-7", "FH-1"], [null, null, "FH-1"]],
    ["blank reads confirm nothing", [" ", " "], [null, null]],
  ])("%s", (title, reads, expectedCodes) => {
    const confirmRead = createReadConfirmer(getTime);

    expect(reads.map((text) => confirmRead(text))).toEqual(expectedCodes);
  });

  test("an old read does not confirm a new one", () => {
    const confirmRead = createReadConfirmer(getTime);
    confirmRead("FH-7");

    time += CONFIRMATION_WINDOW_MS;

    expect(confirmRead("FH-7")).toBeNull();
  });
});

describe("createRepeatFilter", () => {
  test.each([
    [REPEAT_INTERVAL_MS - 1, false],
    [REPEAT_INTERVAL_MS, true],
  ])("after %i ms, accepting the same code is %s", (elapsedMs, isAccepted) => {
    const { acceptCode } = createRepeatFilter(getTime);
    acceptCode("FH-1");

    time += elapsedMs;

    expect(acceptCode("FH-1")).toBe(isAccepted);
  });

  test("another code in between does not reset the first", () => {
    const { acceptCode } = createRepeatFilter(getTime);

    expect(["FH-1", "FH-2", "FH-1"].map((code) => acceptCode(code))).toEqual([true, true, false]);
  });
});
