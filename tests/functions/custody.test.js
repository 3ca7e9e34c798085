import { randomUUID } from "node:crypto";
import { millisecondsInHour } from "date-fns/constants";

import { getAdmin } from "../support/backend.js";
import { createTrackedCase } from "../support/custody.js";
import { createTeam } from "../support/mutations.js";

const setHoursAgo = (hourCount) => ({ createdAt: Date.now() - hourCount * millisecondsInHour });

let team;
let staff;
let director;
let margaret;

beforeAll(async () => {
  team = await createTeam();
  ({ staff, director } = team);
});

beforeEach(async () => {
  margaret = await createTrackedCase(team);
});

describe("assignment", () => {
  test("links the tag to the case and puts the decedent in care", async () => {
    const envelope = setHoursAgo(1);

    await staff.apply(margaret.createAssignment({}, envelope));

    expect(await margaret.readTag()).toMatchObject({
      code: margaret.code,
      orgId: team.orgId,
      caseId: margaret.caseId,
      kind: "decedent",
      isInCare: true,
      inCareSinceAt: envelope.createdAt,
      lastLocation: "Removal vehicle",
      lastScanAt: envelope.createdAt,
      lastScanBy: staff.id,
    });
  });

  test.each([
    ["an item without a label", { kind: "item" }, "label"],
    ["an unknown kind", { kind: "remains" }, "kind"],
    ["a blank code", { code: "  " }, "code"],
    ["a code that is not text", { code: 12345 }, "code"],
    ["a decedent at a crematory", { location: "Crematory" }, "location"],
    ["an unknown field", { userId: "someone-else" }, "userId"],
  ])("%s is refused", async (title, fields, field) => {
    const result = await staff.send(margaret.createAssignment(fields));

    expect(result).toMatchObject({ reason: "invalid-fields", issues: [{ field }] });
  });

  test("a typed code and the scanned one are one tag", async () => {
    await staff.apply(
      margaret.createAssignment({ code: " fh-00123 " }),
      margaret.createCheckIn({ code: "FH-00123" }),
    );

    expect(await margaret.readTag("FH-00123")).toMatchObject({
      code: "FH-00123",
      lastLocation: "Cooler",
    });
  });

  test.each([
    ["012345", "12345"],
    ["https://example.com/t/aB", "https://example.com/t/Ab"],
    ["A\u0000B\u001dC", "ABC"],
  ])("%j and %j are two tags", async (firstCode, secondCode) => {
    await staff.apply(
      margaret.createAssignment({ code: firstCode }),
      margaret.createAssignment({ code: secondCode, kind: "item", label: "Ring" }),
    );

    expect((await margaret.readTag(firstCode)).kind).toBe("decedent");
    expect((await margaret.readTag(secondCode)).kind).toBe("item");
  });

  test("one code in two organisations is two tags", async () => {
    const otherTeam = await createTeam();
    const henri = await createTrackedCase(otherTeam);

    await staff.apply(margaret.createAssignment());
    await otherTeam.staff.apply(henri.createAssignment({ code: margaret.code }));

    expect((await margaret.readTag()).caseId).toBe(margaret.caseId);
    expect((await henri.readTag(margaret.code)).caseId).toBe(henri.caseId);
  });

  test("a code that another case has is a conflict that names its holder", async () => {
    const walter = await createTrackedCase(team, { firstName: "Walter", lastName: "Greene" });
    await staff.apply(margaret.createAssignment());

    const result = await director.send(walter.createAssignment({ code: margaret.code }));

    expect(result).toMatchObject({
      status: "conflict",
      reason: "tag-taken",
      holder: { caseId: margaret.caseId, name: "Margaret O’Neill", assignedBy: staff.id },
    });
  });

  test("of two simultaneous assignments to different cases, one applies", async () => {
    const walter = await createTrackedCase(team);

    const results = await Promise.all([
      staff.send(margaret.createAssignment()),
      director.send(walter.createAssignment({ code: margaret.code })),
    ]);

    expect(results.filter(({ status }) => status === "applied")).toHaveLength(1);
  });

  test("a code on another item of the same case is a conflict", async () => {
    await staff.apply(margaret.createAssignment({ kind: "item", label: "Ring" }));

    const result = await director.send(margaret.createAssignment({ kind: "item", label: "Watch" }));

    expect(result.reason).toBe("tag-taken");
  });

  test("the same tagging recorded twice counts as a check-in", async () => {
    await staff.apply(margaret.createAssignment({}, setHoursAgo(1)));

    await director.apply(margaret.createAssignment({ location: "Cooler" }));

    expect((await margaret.listEvents()).map(({ type }) => type)).toEqual([
      "assignment",
      "checkIn",
    ]);
  });
});

describe("a tagged decedent", () => {
  let assignment;

  beforeEach(async () => {
    assignment = margaret.createAssignment({}, setHoursAgo(5));
    await staff.apply(assignment);
  });

  test("a scan that syncs after a later one does not change the last location", async () => {
    await director.apply(margaret.createCheckIn({ location: "Chapel" }, setHoursAgo(1)));

    await staff.apply(margaret.createCheckIn({ location: "Cooler" }, setHoursAgo(2)));

    expect(await margaret.readTag()).toMatchObject({
      lastLocation: "Chapel",
      lastScanBy: director.id,
    });
  });

  test("a scan from a clock that is 21 hours fast is ordered by its corrected time", async () => {
    await director.apply(margaret.createCheckIn({ location: "Chapel" }, setHoursAgo(1)));

    await staff.apply(
      margaret.createCheckIn(
        {},
        { ...setHoursAgo(2 - 21), clockOffsetMs: -21 * millisecondsInHour },
      ),
    );

    expect((await margaret.readTag()).lastLocation).toBe("Chapel");
  });

  test("a scan dated in the future does not outrank the next one", async () => {
    await staff.apply(margaret.createCheckIn({}, setHoursAgo(-21)));

    await director.apply(margaret.createCheckIn({ location: "Chapel" }));

    expect((await margaret.readTag()).lastLocation).toBe("Chapel");
  });

  test("scans with equal times keep the order in which they were sent", async () => {
    const envelope = setHoursAgo(1);

    await staff.apply(
      margaret.createCheckIn(
        { location: "Chapel" },
        { ...envelope, documentId: `z${randomUUID()}` },
      ),
      margaret.createCheckIn(
        { location: "Cooler" },
        { ...envelope, documentId: `a${randomUUID()}` },
      ),
    );

    expect((await margaret.readTag()).lastLocation).toBe("Cooler");
  });

  test("a scan that names another case is refused", async () => {
    const walter = await createTrackedCase(team);

    const result = await staff.send(walter.createCheckIn({ code: margaret.code }));

    expect(result.reason).toBe("tag-mismatch");
    expect((await margaret.readTag()).lastLocation).toBe("Removal vehicle");
  });

  test("an event cannot be overwritten", async () => {
    const result = await staff.send(
      margaret.createCheckIn({}, { documentId: assignment.documentId }),
    );

    expect(result.reason).toBe("already-exists");
  });

  test("two tags on the decedent move together, and an item stays", async () => {
    const [ankleCode, ringCode] = [`${margaret.code}-A`, `${margaret.code}-I`];
    await staff.apply(
      margaret.createAssignment({ code: ankleCode }),
      margaret.createAssignment({ code: ringCode, kind: "item", label: "Ring" }),
    );

    await staff.apply(margaret.createCheckIn());

    expect((await margaret.readTag(ankleCode)).lastLocation).toBe("Cooler");
    expect((await margaret.readTag(ringCode)).lastLocation).toBe("Removal vehicle");
  });

  test("a release ends care, also on a closed case", async () => {
    await getAdmin().firestore.doc(`cases/${margaret.caseId}`).update({ status: "closed" });

    await staff.apply(margaret.createRelease());

    expect(await margaret.readTag()).toMatchObject({
      isInCare: false,
      releasedTo: "Claire O’Neill",
    });
  });

  test("a check-in after a release starts a new period of care", async () => {
    const envelope = setHoursAgo(1);

    await staff.apply(margaret.createRelease({}, setHoursAgo(3)));
    await staff.apply(margaret.createCheckIn({}, envelope));

    expect(await margaret.readTag()).toMatchObject({
      isInCare: true,
      inCareSinceAt: envelope.createdAt,
    });
  });

  test("a mismatch is recorded on the case that was checked, and moves nothing", async () => {
    const walter = await createTrackedCase(team);
    const tag = await margaret.readTag();

    await staff.apply(walter.createVerification({ code: margaret.code, isMatch: false }));

    expect(await walter.listEvents()).toMatchObject([{ type: "verification", isMatch: false }]);
    expect(await margaret.readTag()).toEqual(tag);
  });

  test("a match with another case's tag is refused", async () => {
    const walter = await createTrackedCase(team);

    const result = await staff.send(walter.createVerification({ code: margaret.code }));

    expect(result.reason).toBe("tag-mismatch");
  });

  test("voiding a check-in restores the previous location and keeps the entry", async () => {
    const checkIn = margaret.createCheckIn();
    await staff.apply(checkIn);

    await staff.apply(margaret.createVoid(checkIn));

    expect((await margaret.readTag()).lastLocation).toBe("Removal vehicle");
    expect(await margaret.listEvents()).toHaveLength(3);
  });

  test("voiding the assignment frees the tag for another case", async () => {
    const walter = await createTrackedCase(team);

    await director.apply(
      margaret.createVoid(assignment),
      walter.createAssignment({ code: margaret.code, location: "Chapel" }),
    );

    expect(await margaret.readTag()).toMatchObject({
      caseId: walter.caseId,
      lastLocation: "Chapel",
    });
  });

  test("voiding an assignment again leaves its successor in place", async () => {
    await staff.apply(margaret.createVoid(assignment), margaret.createAssignment());

    await director.apply(margaret.createVoid(assignment));

    expect((await margaret.readTag()).caseId).toBe(margaret.caseId);
  });

  test("a void needs a reason", async () => {
    const result = await staff.send(margaret.createVoid(assignment, { reason: " " }));

    expect(result.issues).toMatchObject([{ field: "reason" }]);
  });

  test("a staff member cannot void a coworker's entry", async () => {
    const checkIn = margaret.createCheckIn();
    await director.apply(checkIn);

    expect((await staff.send(margaret.createVoid(checkIn))).reason).toBe("not-author");
  });

  test("a void cannot be voided", async () => {
    const firstVoid = margaret.createVoid(assignment);
    await staff.apply(firstVoid);

    expect((await staff.send(margaret.createVoid(firstVoid))).reason).toBe("not-voidable");
  });

  test("an entry cannot be voided from another case", async () => {
    const walter = await createTrackedCase(team);

    expect((await staff.send(walter.createVoid(assignment))).reason).toBe("not-found");
  });
});
