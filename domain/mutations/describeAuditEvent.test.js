import { describeAuditEvent } from "./describeAuditEvent.js";

const CONTEXT = { country: "CA", members: [{ id: "dana", displayName: "Dana Whitlock" }] };

const describeChanges = (mutationType, ...changes) =>
  describeAuditEvent({ mutationType, changes }, CONTEXT).changes;

test("values are formatted by the field's declaration", () => {
  expect(describeChanges("updateVitals", { field: "dob", from: null, to: "1941-03-12" })).toEqual([
    { name: "dob", label: "Date of birth", hasValues: true, from: null, to: "March 12, 1941" },
  ]);
});

test("a member is shown by name", () => {
  const [change] = describeChanges("updateCase", { field: "directorId", from: null, to: "dana" });
  expect(change.to).toBe("Dana Whitlock");
});

test("a sensitive field has the country's label and no values", () => {
  expect(describeChanges("updateVitals", { field: "govIdNumber" })).toEqual([
    { name: "govIdNumber", label: "SIN", hasValues: false },
  ]);
});

test.each([
  ["a field that stayed blank", "createCase", { field: "dod", from: null, to: null }],
  ["a hidden field", "updateService", { field: "mentions" }],
  ["an undeclared field", "updateVitals", { field: "nickname", from: null, to: "Peg" }],
])("%s is left out", (_, mutationType, change) => {
  expect(describeChanges(mutationType, change)).toEqual([]);
});

test("an event of an undeclared type has a generic title", () => {
  const event = { mutationType: "orderFlowers", changes: [{ field: "kind", to: "Lilies" }] };
  expect(describeAuditEvent(event, CONTEXT)).toEqual({ title: "Change", changes: [] });
});
