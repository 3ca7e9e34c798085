import { formatDuration, summarizeCare } from "./inCare.js";

const createEntry = (caseId, lastName, tagFields) => ({
  tag: { caseId, kind: "decedent", lastLocation: "Cooler", locationSinceAt: 0, ...tagFields },
  caseSummary: { id: caseId, lastName },
});

const listCaseIds = ({ locations }) =>
  locations.map(({ name, people }) => [name, people.map(({ tag }) => tag.caseId)]);

test("people are grouped in the organisation's order, longest stay first", () => {
  const entries = [
    createEntry("a", "Adeyemi", { lastLocation: "Mercy Hospice" }),
    createEntry("b", "Bell", { locationSinceAt: 2 }),
    createEntry("c", "Coleman", { locationSinceAt: 1 }),
  ];

  expect(listCaseIds(summarizeCare(entries, ["Chapel", "Cooler"]))).toEqual([
    ["Cooler", ["c", "b"]],
    ["Mercy Hospice", ["a"]],
  ]);
});

test("a person with two tags and an item is listed once, as nobody's namesake", () => {
  const summary = summarizeCare(
    [
      createEntry("a", "Bell"),
      createEntry("a", "Bell"),
      createEntry("a", "Bell", { kind: "item" }),
    ],
    [],
  );

  expect(listCaseIds(summary)).toEqual([["Cooler", ["a"]]]);
  expect(summary.namesakeGroups).toEqual([]);
});

test("last names that differ only in accents and punctuation are shared", () => {
  const entries = [createEntry("a", "O’Néill"), createEntry("b", "oneill"), createEntry("c", "Ng")];

  expect(summarizeCare(entries, []).namesakeGroups).toMatchObject([[{ id: "a" }, { id: "b" }]]);
});

test.each([
  [-5_000, "Just now"],
  [60_000, "1 minute"],
  [23.9 * 3_600_000, "23 hours"],
  [50 * 3_600_000, "2 days"],
])("a duration of %i ms reads %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
