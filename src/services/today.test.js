import { getIds, openCaseCache, ORG_ID } from "../../tests/support/caseCache.js";
import { listCasesAwaitingReply, listCasesWithService } from "./today.js";

test("a day's services are those of that day in the organisation's time zone", async () => {
  const { session, storeCases } = await openCaseCache();
  await storeCases({
    dayBefore: { serviceAt: Date.parse("2025-01-13T23:59-08:00") },
    evening: { serviceAt: Date.parse("2025-01-14T23:30-08:00") },
    morning: { serviceAt: Date.parse("2025-01-14T00:00-08:00") },
    dayAfter: { serviceAt: Date.parse("2025-01-15T00:00-08:00") },
  });
  const organisation = { id: ORG_ID, timeZone: "America/Los_Angeles" };

  const cases = await listCasesWithService(session, organisation, "2025-01-14");

  expect(getIds(cases)).toEqual(["morning", "evening"]);
});

test("only an open case awaits a reply", async () => {
  const { session, storeCases } = await openCaseCache();
  await storeCases({
    waiting: { isAwaitingReply: true },
    answered: { isAwaitingReply: false },
    closed: { isAwaitingReply: true, status: "closed" },
  });

  expect(getIds(await listCasesAwaitingReply(session, ORG_ID))).toEqual(["waiting"]);
});
