import { checkCache, checkLedger, createLedger } from "./support/oracle.js";

const createEdit = (value, baseValue) => [
  value,
  { caseId: "case", field: "placeOfDeath", value, baseValue, resolution: null },
];

const ledger = {
  ...createLedger(),
  additions: ["note"],
  edits: new Map([createEdit("A", null), createEdit("B", "A")]),
};

const createEvents = (...pairs) =>
  pairs.map(([from, to]) => ({
    caseId: "case",
    mutationType: "updateVitals",
    changes: [{ field: "placeOfDeath", from, to }],
  }));

const server = {
  cases: [{ id: "case", version: 2 }],
  vitals: [{ caseId: "case", placeOfDeath: "B", version: 2 }],
  notes: [{ body: "note" }],
  scanEvents: [],
  auditEvents: createEvents([null, "A"], ["A", "B"]),
};

test("a server that holds every confirmed value once has no finding", () => {
  expect(checkLedger(ledger, server)).toEqual([]);
});

test.each([
  ["a missing note", "lost", { notes: [] }],
  ["text appended twice", "duplicated", { notes: [{ body: "note\n\nnote" }] }],
  ["a value that no edit replaced", "lost", { vitals: [{ caseId: "case", placeOfDeath: null }] }],
  ["an edit over an unseen value", "lost", { auditEvents: createEvents([null, "A"], ["C", "B"]) }],
  ["a version without an audit event", "duplicated", { cases: [{ id: "case", version: 3 }] }],
  [
    "a vitals version without an audit event",
    "duplicated",
    { vitals: [{ ...server.vitals[0], version: 3 }] },
  ],
])("%s is reported as %s", (_, kind, damage) => {
  expect(checkLedger(ledger, { ...server, ...damage })[0]).toMatchObject({ kind });
});

test("an outdated cached document is reported", () => {
  const findings = checkCache([{ path: "cases/a", version: 1 }], [{ path: "cases/a", version: 2 }]);

  expect(findings).toHaveLength(1);
});
