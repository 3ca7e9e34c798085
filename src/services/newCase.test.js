import { getIds, openCaseCache, ORG_ID } from "../../tests/support/caseCache.js";
import { listCasesWithSameName } from "./newCase.js";

test.each([
  ["accents, case and apostrophes differ", {}, { firstName: "MÁRGARET", lastName: "o'neill" }, 1],
  ["the existing case is closed", { status: "closed" }, { firstName: "Margaret" }, 1],
  ["only the last name is typed", {}, { firstName: null }, 1],
  ["the existing case has no first name", { firstName: null }, { firstName: "Margaret" }, 1],
  ["the first names differ", {}, { firstName: "Claire" }, 0],
  ["only the last name of a closed case is typed", { status: "closed" }, { firstName: null }, 0],
])("the same-name check when %s", async (_, existingFields, typedName, expectedCount) => {
  const { session, storeCases } = await openCaseCache();
  await storeCases({ existing: existingFields });

  const cases = await listCasesWithSameName(session, ORG_ID, { lastName: "O’Neill", ...typedName });

  expect(getIds(cases)).toHaveLength(expectedCount);
});
