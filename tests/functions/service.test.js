import { resolveFieldConflicts } from "../../domain/mutations/fieldConflicts.js";
import { getCasePath, getCaseRecordPath } from "../../domain/paths.js";
import { createMention, listCaseNotifications } from "../support/mentions.js";
import { createTeam, readServerDocument } from "../support/mutations.js";

const BLANK_NOTES = { notes: null, mentions: [] };

let director, staff, caseId, notesForStaff;

beforeAll(async () => {
  ({ director, staff } = await createTeam());
  notesForStaff = { notes: "@Luis Ortega drives", mentions: [createMention(staff)] };
});

beforeEach(async () => {
  caseId = await director.createCase();
});

const getUpdate = (changedFields, baseValues = {}) => ({
  mutationType: "updateService",
  caseId,
  documentId: "main",
  changedFields,
  baseValues,
});

const readService = () => readServerDocument(getCaseRecordPath(caseId, "service"));

test("the case summary repeats the time and location", async () => {
  const serviceAt = Date.UTC(2027, 0, 14, 17);
  await director.apply(getUpdate({ serviceAt, location: "St. Brendan’s" }));

  expect(await readServerDocument(getCasePath(caseId))).toMatchObject({
    serviceAt,
    serviceLocation: "St. Brendan’s",
  });
});

test("a mention sends a notification that targets Service Details", async () => {
  await director.apply(getUpdate(notesForStaff));

  expect(await listCaseNotifications(caseId)).toMatchObject([
    { userId: staff.id, kind: "mention", targetPath: `cases/${caseId}/service` },
  ]);
});

test("a member who is removed and mentioned again is notified once", async () => {
  await director.apply(
    getUpdate(notesForStaff),
    getUpdate(BLANK_NOTES, notesForStaff),
    getUpdate(notesForStaff, BLANK_NOTES),
  );

  expect(await listCaseNotifications(caseId)).toHaveLength(1);
});

test("replacing the text alone drops the mentions that it no longer holds", async () => {
  await director.apply(getUpdate(notesForStaff));
  await director.apply(getUpdate({ notes: "No hearse" }, { notes: notesForStaff.notes }));

  expect(await readService()).toMatchObject({ notes: "No hearse", mentions: [], mentionIds: [] });
});

test("keeping one side of a conflict keeps its text and its mentions", async () => {
  await director.apply(getUpdate(notesForStaff));
  const edit = getUpdate(
    { notes: "Ask @Dana Whitlock", mentions: [createMention(director, 4)] },
    BLANK_NOTES,
  );
  const { conflicts } = await staff.send(edit);
  await staff.apply({ ...edit, ...resolveFieldConflicts(edit, conflicts, conflicts) });

  expect(await readService()).toMatchObject({ ...edit.changedFields, mentionIds: [director.id] });
});

test("two people who edit different fields both succeed", async () => {
  await director.apply(getUpdate(notesForStaff));
  await staff.apply(getUpdate({ officiant: "Father Byrne" }, { officiant: null }));

  expect(await readService()).toMatchObject({ ...notesForStaff, officiant: "Father Byrne" });
});
