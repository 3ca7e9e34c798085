import { buildTimeline } from "./timeline.js";

const createEvent = (id, at, type, fields) => ({
  id,
  at,
  type,
  code: "FH-1",
  kind: "decedent",
  assignmentId: "tagging",
  ...fields,
});

const tagging = createEvent("tagging", 1, "assignment", { location: "Hospice" });
const vanCheckIn = createEvent("van", 2, "checkIn", { location: "Van" });
const coolerCheckIn = createEvent("cooler", 3, "checkIn", { location: "Cooler" });

const listTitles = (events) => buildTimeline(events).map(({ title }) => title);

test("each move starts where the previous one in time ended", () => {
  expect(listTitles([coolerCheckIn, tagging, vanCheckIn])).toEqual([
    "Tagged at Hospice",
    "Hospice to Van",
    "Van to Cooler",
  ]);
});

test("a voided move stays listed, and the next move does not start from it", () => {
  const correction = createEvent("void", 4, "void", { voidedEventId: "van", reason: "Mistake" });

  expect(buildTimeline([tagging, vanCheckIn, coolerCheckIn, correction])).toMatchObject([
    { isVoided: false },
    { isVoided: true },
    { from: "Hospice", to: "Cooler" },
    { title: "Entry voided", details: ["Checked in at Van", "Mistake"] },
  ]);
});

test("voiding an assignment voids the scans made under it", () => {
  const correction = createEvent("void", 4, "void", { voidedEventId: "tagging" });

  expect(buildTimeline([tagging, vanCheckIn, correction]).map(({ isVoided }) => isVoided)).toEqual([
    true,
    true,
    false,
  ]);
});

test("an item's move is not an origin for the decedent", () => {
  const ringFields = { kind: "item", label: "Ring", assignmentId: "ring", location: "Safe" };

  expect(
    listTitles([tagging, createEvent("ring", 2, "assignment", ringFields), coolerCheckIn]),
  ).toEqual(["Tagged at Hospice", "Ring tagged at Safe", "Hospice to Cooler"]);
});

test("an entry of a type that a newer version added is listed", () => {
  const event = { id: "event1", type: "embalming", location: "Preparation room", at: 1 };

  expect(buildTimeline([event])).toMatchObject([
    { title: "Custody entry", to: "Preparation room" },
  ]);
});
