import { renderCustodyRecord } from "./custodyRecord.js";

const assignment = {
  id: "tagging",
  assignmentId: "tagging",
  type: "assignment",
  kind: "item",
  label: "<b>Ring</b>",
  code: "FH-1",
  location: "Office safe",
  userId: "luis",
  at: Date.UTC(2025, 0, 8, 12, 20),
};

const renderRecord = (events) =>
  renderCustodyRecord({
    organisation: { name: "Alder Creek", timeZone: "America/Los_Angeles" },
    caseSummary: { lastName: "O’Neill" },
    tags: [],
    events,
    members: [{ id: "luis", displayName: "Luis Ortega" }],
    printedBy: "Dana Whitlock",
    printedAt: 0,
  });

test("typed markup stays text", () => {
  expect(renderRecord([assignment])).toContain("&lt;b&gt;Ring&lt;/b&gt; tagged");
});

test("times are the organisation's", () => {
  expect(renderRecord([assignment])).toContain("4:20 AM");
});

test("a voided entry is printed with its reason", () => {
  const correction = { ...assignment, id: "void", type: "void", voidedEventId: "tagging" };

  expect(renderRecord([assignment, { ...correction, reason: "Wrong case" }])).toMatch(
    /Voided.*Wrong case/s,
  );
});
