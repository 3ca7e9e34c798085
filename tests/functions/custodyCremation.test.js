import { createTrackedCase } from "../support/custody.js";
import { createTeam } from "../support/mutations.js";

let team;
let staff;
let margaret;

beforeAll(async () => {
  team = await createTeam();
  staff = team.staff;
});

beforeEach(async () => {
  margaret = await createTrackedCase(team);
  await staff.apply(margaret.createAssignment());
});

test.each([
  ["pacemaker", "yes"],
  ["pacemaker", "unknown"],
  ["pacemaker", null],
  ["isAuthorised", false],
  ["hasPermit", false],
  ["areBelongingsChecked", null],
  ["location", ""],
])("a checklist with %s = %j is refused", async (field, value) => {
  const result = await staff.send(margaret.createCremation({ [field]: value }));

  expect(result).toMatchObject({ reason: "invalid-fields", issues: [{ field }] });
});

test("a checklist that version 1.0 queued without a disposition is accepted", async () => {
  await staff.apply(margaret.createCremation());

  expect(await margaret.readTag()).toMatchObject({ status: "sentToCremation" });
});

test("a checklist with another decedent's tag is refused", async () => {
  const walter = await createTrackedCase(team);

  const result = await staff.send(walter.createCremation({ code: margaret.code }));

  expect(result.reason).toBe("tag-mismatch");
});

test("a checklist with the tag of the decedent's own item is refused", async () => {
  const code = `${margaret.code}-I`;
  await staff.apply(margaret.createAssignment({ code, kind: "item", label: "Ring" }));

  expect((await staff.send(margaret.createCremation({ code }))).reason).toBe("tag-mismatch");
});

test.each(["Crematory", " crematory "])(
  "a check-in at %j without the checklist is refused",
  async (location) => {
    const result = await staff.send(margaret.createCheckIn({ location }));

    expect(result.reason).toBe("checklist-required");
  },
);

test.each([
  [true, true],
  [false, false],
])("with isInHouse = %s, the decedent's isInCare is %s", async (isInHouse, isInCare) => {
  await staff.apply(margaret.createCremation({ isInHouse, pacemaker: "removed" }));

  expect(await margaret.readTag()).toMatchObject({
    status: "sentToCremation",
    lastLocation: "Crematory",
    isInCare,
  });
});

test("cremated remains take the decedent's place in care", async () => {
  const receipt = margaret.createRemainsReceipt();

  await staff.apply(margaret.createCremation(), receipt);

  expect(await margaret.readTag()).toMatchObject({ status: "cremated", isInCare: false });
  expect(await margaret.readTag(receipt.changedFields.code)).toMatchObject({
    kind: "decedent",
    isCrematedRemains: true,
    discNumber: "4471",
    container: "Walnut urn",
    isInCare: true,
  });
});

test("voiding the receipt of remains returns the decedent to care", async () => {
  const receipt = margaret.createRemainsReceipt();
  await staff.apply(margaret.createCremation(), receipt);

  await staff.apply(margaret.createVoid(receipt));

  expect((await margaret.readTag()).isInCare).toBe(true);
});
