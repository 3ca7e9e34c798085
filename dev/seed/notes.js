import { randomUUID } from "node:crypto";

import { addCalendarDays } from "../../domain/calendarDate.js";
import { getZonedDate, toInstant } from "../../domain/zonedTime.js";
import { createCaseRecordChange } from "../../src/services/caseRecords.js";
import { TEST_LOGINS } from "../testLogins.js";
import alderCreek from "./organisations/alderCreek.js";
import { HOUR_MS } from "./seeder.js";

const { id: orgId, timeZone } = alderCreek;

const NOTES = [
  {
    caseId: "margaret-oneill",
    authorId: "dana",
    hoursAgo: 44,
    body: "Met Claire and Sean. They would like a Mass, then a private committal in the spring.",
    addition: "Father Byrne has confirmed the church.",
  },
  {
    caseId: "margaret-oneill",
    authorId: "dana",
    hoursAgo: 26,
    body: "The obituary is approved and will appear in Tuesday’s paper.",
    isSharedWithFamily: true,
  },
  {
    caseId: "margaret-oneill",
    authorId: "priya",
    hoursAgo: 5,
    body: "The pacemaker is still in place. Could you remove it before Wednesday?",
    taggedIds: ["luis"],
  },
  {
    caseId: "margaret-oneill",
    authorId: "luis",
    hoursAgo: 1,
    body: "@Dana Whitlock the family will bring clothing tomorrow morning.",
  },
  {
    caseId: "samuel-adeyemi",
    authorId: "priya",
    hoursAgo: 3,
    body: "@Owen Fairbanks Mrs. Adeyemi asked about a plot beside his parents at Riverview.",
  },
  {
    caseId: "henri-belanger",
    authorId: "dana",
    hoursAgo: 30,
    body: "Waiting for the medical examiner’s release. The family knows.",
  },
  {
    caseId: "frances-whitaker",
    authorId: "dana",
    hoursAgo: 240,
    body: "Flowers went to Fernwood Care Center, as the family asked.",
  },
];

const SERVICES = [
  {
    caseId: "margaret-oneill",
    daysAhead: 4,
    time: "11:00",
    location: "St. Brendan’s",
    officiant: "Father Michael Byrne",
    notes: "Photo table beside the guest book. @Priya Raman please confirm the organist.",
  },
  {
    caseId: "walter-greene",
    daysAhead: 0,
    time: "10:00",
    location: "Veterans Memorial Cemetery",
    officiant: "Chaplain Ann Mercer",
    notes: "The honor guard arrives half an hour early. The flag goes to his sister.",
  },
  {
    caseId: "maria-guadalupe-de-la-cruz-ng",
    daysAhead: 0,
    time: "14:30",
    location: "Our Lady of Guadalupe",
    officiant: "Father Andrés Molina",
    notes: null,
  },
];

const findMentions = (text) =>
  Object.values(TEST_LOGINS)
    .map(({ id, displayName }) => ({
      userId: id,
      name: displayName,
      start: text.indexOf(`@${displayName}`),
    }))
    .filter(({ start }) => start >= 0)
    .sort((first, second) => first.start - second.start);

const seedNote = async ({ apply, now }, { caseId, authorId, hoursAgo, addition, ...fields }) => {
  const target = { orgId, caseId, documentId: randomUUID() };
  const time = now - hoursAgo * HOUR_MS;
  await apply(authorId, time, {
    ...target,
    mutationType: "createNote",
    changedFields: { ...fields, mentions: findMentions(fields.body) },
  });
  if (!addition) return;
  await apply(authorId, time + HOUR_MS, {
    ...target,
    mutationType: "appendToNote",
    changedFields: { appendId: randomUUID(), body: addition },
  });
};

const seedService = ({ apply, now }, { caseId, daysAhead, time, ...fields }) => {
  const date = addCalendarDays(getZonedDate(now, timeZone), daysAhead);
  const changedFields = {
    ...fields,
    serviceAt: toInstant(date, time, timeZone),
    mentions: findMentions(fields.notes ?? ""),
  };
  const change = createCaseRecordChange({ orgId, caseId, collection: "service", changedFields });
  return apply("dana", now - 46 * HOUR_MS, change);
};

export const seedNotes = async (seeder) => {
  for (const service of SERVICES) await seedService(seeder, service);
  for (const note of NOTES) await seedNote(seeder, note);
};
