import { addCalendarDays } from "../../domain/calendarDate.js";
import { getCasePath } from "../../domain/paths.js";

const FIRST_NAMES = [
  "Alice",
  "Bernard",
  "Clara",
  "Dennis",
  "Edith",
  "Frank",
  "Grace",
  "Howard",
  "Irene",
];
const NAME_STARTS = [
  "Ash",
  "Black",
  "Brad",
  "Car",
  "Dun",
  "Fair",
  "Gold",
  "Hart",
  "King",
  "Lang",
  "Mar",
];
const NAME_ENDS = [
  "ford",
  "wood",
  "ley",
  "ton",
  "well",
  "man",
  "field",
  "more",
  "by",
  "er",
  "son",
  "wick",
  "dale",
];
const LATEST_DATE = "2025-01-01";
const CASES_PER_DAY = 4;

const pick = (values, index) => values[index % values.length];

/** A case document as the server stores it. */
export const createCaseSummary = (orgId, id, fields) => ({
  id,
  path: getCasePath(id),
  orgId,
  status: "active",
  caseType: "burial",
  caseNumber: null,
  directorId: null,
  firstName: "Margaret",
  lastName: "O’Neill",
  dod: LATEST_DATE,
  createdAt: Date.parse(LATEST_DATE),
  updatedAt: Date.parse(LATEST_DATE),
  version: 1,
  ...fields,
});

/** Latest first. The first `openCount` are active and the rest closed. */
export const createCaseSummaries = (orgId, { caseCount, openCount = caseCount }) =>
  Array.from({ length: caseCount }, (_, index) => {
    const dod = addCalendarDays(LATEST_DATE, -Math.floor(index / CASES_PER_DAY));
    const time = Date.parse(dod) - index;
    return createCaseSummary(orgId, `${orgId}-case-${index}`, {
      status: index < openCount ? "active" : "closed",
      caseNumber: `${dod.slice(0, 4)}-${String(caseCount - index).padStart(4, "0")}`,
      firstName: pick(FIRST_NAMES, index),
      lastName: pick(NAME_STARTS, index) + pick(NAME_ENDS, index),
      dod,
      createdAt: time,
      updatedAt: time,
    });
  });
