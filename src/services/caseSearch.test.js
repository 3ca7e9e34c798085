import { getIds, openCaseCache, ORG_ID } from "../../tests/support/caseCache.js";
import { createCaseSummaries } from "../../tests/support/sampleCases.js";
import { searchCases } from "./caseSearch.js";

let cache;

beforeEach(async () => {
  cache = await openCaseCache();
  await cache.storeCases({
    oneill: { firstName: "Margaret", lastName: "O’Neill", caseNumber: "2027-0014" },
    belanger: { firstName: "Henri", lastName: "Bélanger", status: "closed" },
    cruz: { firstName: "María", lastName: "de la Cruz-Ng" },
    li: { firstName: "Wei", lastName: "李" },
    smith: { firstName: "John", lastName: "Smith" },
  });
});

const search = (text, options) => searchCases(cache.session, { orgId: ORG_ID, text, ...options });

test.each([
  ["o'neill", "oneill"],
  ["oneill", "oneill"],
  ["neill marg", "oneill"],
  ["2027-0014", "oneill"],
  ["14", "oneill"],
  ["BELANGER", "belanger"],
  ["cruz", "cruz"],
  ["李", "li"],
])("%s matches the case %s", async (text, expectedId) => {
  expect(await search(text)).toMatchObject({ cases: [{ id: expectedId }], isApproximate: false });
});

test.each([
  ["velanger", "belanger"],
  ["smtih", "smith"],
  ["oneil margret", "oneill"],
  ["delacruz", "cruz"],
])("the typo %s finds the case %s first", async (text, expectedId) => {
  const { cases, isApproximate } = await search(text);

  expect([cases[0].id, isApproximate]).toEqual([expectedId, true]);
});

test.each(["%", "_", "\\", '"', "zzzz", "john zzzz"])("%s matches nothing", async (text) => {
  expect((await search(text)).cases).toEqual([]);
});

test("a percent sign matches a name that contains one", async () => {
  await cache.storeCases({ percent: { lastName: "100%" } });

  expect(getIds((await search("%")).cases)).toEqual(["percent"]);
});

test("a name that starts with the text ranks above one that contains it", async () => {
  await cache.storeCases({ mitchell: { lastName: "Mitchell", dod: "2020-01-01" } });

  expect(getIds((await search("mit")).cases)).toEqual(["mitchell", "smith"]);
});

test("an old name that starts with the text ranks above a page of later ones that contain it", async () => {
  await cache.storeCases({
    lateSmith: { lastName: "Smith", status: "closed", dod: "2025-01-02" },
    earlySmith: { lastName: "Smith", status: "closed", dod: "2025-01-01" },
    mitchell: { lastName: "Mitchell", status: "closed", dod: "2020-01-01" },
  });

  expect(getIds((await search("mit", { limit: 2 })).cases)).toEqual(["mitchell", "smith"]);
});

test("a typo in each half of a name finds it", async () => {
  await cache.storeCases({ gonzalez: { lastName: "Gonzalez" }, morales: { lastName: "Morales" } });

  expect(getIds((await search("gonsales")).cases)).toEqual(["gonzalez"]);
});

test("a pasted word of 10,000 letters matches nothing", async () => {
  expect((await search("ab".repeat(5_000))).cases).toEqual([]);
});

test("an open case ranks above a later closed one", async () => {
  await cache.storeCases({ closed: { lastName: "Smith", status: "closed", dod: "2025-06-01" } });

  expect(getIds((await search("smith")).cases)).toEqual(["smith", "closed"]);
});

test("a search can be limited to some statuses", async () => {
  expect((await search("belanger", { statuses: ["active"] })).cases).toEqual([]);
});

test("a first-letter typo finds the oldest of 20,000 cases", async () => {
  const caseSummaries = createCaseSummaries(ORG_ID, { caseCount: 20_000, openCount: 100 });
  const oldestCase = { ...caseSummaries.pop(), lastName: "Kowalski" };
  await cache.store([...caseSummaries, oldestCase]);

  expect((await search("cowalski")).cases[0].id).toBe(oldestCase.id);
}, 30_000);

test("a typo lists only the closest names", async () => {
  await cache.storeCases({ greene: { lastName: "Greene" }, barnes: { lastName: "Barnes" } });

  expect(getIds((await search("grene")).cases)).toEqual(["greene"]);
});
