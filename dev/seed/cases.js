import { normalizeSearchText } from "../../domain/searchText.js";
import { getZonedDate } from "../../domain/zonedTime.js";
import { createCaseRecordChange } from "../../src/services/caseRecords.js";
import { CANADIAN_DECEDENTS, CASE_DETAILS, US_DECEDENTS } from "./decedents.js";
import { DAY_MS, HOUR_MS } from "./seeder.js";

const DISPOSITIONS = { burial: "Burial", cremation: "Cremation" };

const seedCase = async ({ apply, now }, { orgId, directorId, timeZone }, decedent) => {
  const { firstName, lastName, sex, dob, days, caseType, placeOfDeath, status } = decedent;
  const caseId = normalizeSearchText(`${firstName} ${lastName}`)
    .match(/[a-z]+/g)
    .join("-");
  const openedAt = now - days * DAY_MS - HOUR_MS;
  const dod = dob && placeOfDeath ? getZonedDate(openedAt, timeZone) : null;
  const details = CASE_DETAILS[caseId] ?? {};
  const records = {
    ...details,
    vitals: { sex, dob, ...details.vitals },
    demographics: { disposition: DISPOSITIONS[caseType] ?? null, ...details.demographics },
  };

  await apply(
    directorId,
    openedAt,
    {
      mutationType: "createCase",
      orgId,
      caseId,
      changedFields: { caseType, firstName, lastName, dod, placeOfDeath },
    },
    ...Object.entries(records).map(([collection, changedFields]) => ({
      ...createCaseRecordChange({ orgId, caseId, collection, changedFields }),
      baseValues: Object.fromEntries(Object.keys(changedFields).map((field) => [field, null])),
    })),
  );
  return { id: caseId, orgId, directorId, caseType, lastName, placeOfDeath, openedAt, status };
};

const seedOrganisationCases = async (seeder, { orgId, directorId, decedents }) => {
  const { timeZone } = (await seeder.firestore.doc(`organisations/${orgId}`).get()).data();
  const cases = [];
  // Oldest first, so that case numbers follow the dates.
  for (const decedent of [...decedents].sort((first, second) => second.days - first.days)) {
    cases.push(await seedCase(seeder, { orgId, directorId, timeZone }, decedent));
  }
  return cases;
};

/** Returns the cases. Each id is the decedent's name, such as "margaret-oneill". */
export const seedCases = async (seeder) => {
  const casesByOrganisation = await Promise.all(
    [
      { orgId: "alder-creek", directorId: "dana", decedents: US_DECEDENTS },
      { orgId: "riviere", directorId: "marc", decedents: CANADIAN_DECEDENTS },
    ].map((organisation) => seedOrganisationCases(seeder, organisation)),
  );
  return casesByOrganisation.flat();
};
