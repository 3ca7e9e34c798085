import { DEFAULT_CASE_LIST_VIEW } from "../../domain/caseListView.js";
import { getIds, openCaseCache, ORG_ID, USER_ID } from "../../tests/support/caseCache.js";
import { createCaseSummaries } from "../../tests/support/sampleCases.js";
import { CASE_PAGE_SIZE, readCaseList } from "./caseList.js";
import { createCaseRecordChange } from "./caseRecords.js";
import { listPinnedCaseIds, MAX_PIN_COUNT, pinCase, unpinCase } from "./pins.js";

let cache;

beforeEach(async () => {
  cache = await openCaseCache();
});

const readList = (view, limit) =>
  readCaseList(cache.session, {
    orgId: ORG_ID,
    view: { ...DEFAULT_CASE_LIST_VIEW, ...view },
    limit,
  });

const pin = (caseId) => pinCase(cache.session, { orgId: ORG_ID, caseId });

const storeCaseDocument = (path, fields) =>
  cache.store([{ path, orgId: ORG_ID, caseId: "case", version: 1, ...fields }]);

describe("order and filters", () => {
  test.each([
    ["dod", ["zhang", "abbott", "emond"]],
    ["updated", ["emond", "zhang", "abbott"]],
    ["name", ["abbott", "emond", "zhang"]],
  ])("the %s sort orders cases of different statuses together", async (sort, expectedIds) => {
    await cache.storeCases({
      abbott: { lastName: "Abbott", dod: "2025-01-02", updatedAt: 1, status: "pending" },
      emond: { lastName: "Émond", dod: "2025-01-01", updatedAt: 3 },
      zhang: { lastName: "Zhang", dod: "2025-01-03", updatedAt: 2 },
    });

    expect(getIds((await readList({ sort })).cases)).toEqual(expectedIds);
  });

  test.each([
    [["active"], ["active", "draft"]],
    [
      ["pending", "closed"],
      ["closed", "pending"],
    ],
    [[], ["active", "closed", "draft", "pending"]],
  ])("the status filter %j lists %j", async (statusFilter, expectedIds) => {
    const statuses = ["draft", "active", "pending", "closed"];
    await cache.storeCases(Object.fromEntries(statuses.map((status) => [status, { status }])));

    expect(getIds((await readList({ statusFilter })).cases).sort()).toEqual(expectedIds);
  });

  describe("the updated sort", () => {
    const storeEditedVitals = () =>
      storeCaseDocument("cases/case/vitals/main", { causeOfDeath: "Stroke", updatedAt: 3 });
    const storeCases = () => cache.storeCases({ case: { updatedAt: 1 }, other: { updatedAt: 2 } });
    const listIds = async () => getIds((await readList({ sort: "updated" })).cases);

    test("counts a record's edit that arrives after its case", async () => {
      await storeCases();
      await storeEditedVitals();

      expect(await listIds()).toEqual(["case", "other"]);
    });

    test("counts a record's edit that arrives before its case", async () => {
      await storeEditedVitals();
      await storeCases();

      expect(await listIds()).toEqual(["case", "other"]);
    });

    test("does not count a discarded edit", async () => {
      await storeCases();
      const change = createCaseRecordChange({
        orgId: ORG_ID,
        caseId: "case",
        collection: "vitals",
        changedFields: { causeOfDeath: "Stroke" },
      });
      const [mutation] = await cache.session.queue.enqueue(change);
      await cache.session.queue.discard(mutation.id);

      expect(await listIds()).toEqual(["other", "case"]);
    });
  });

  test("the case type filter lists only its types", async () => {
    await cache.storeCases({ burial: {}, cremation: { caseType: "cremation" } });

    const { cases } = await readList({ caseTypeFilter: ["cremation"] });

    expect(getIds(cases)).toEqual(["cremation"]);
  });

  test("the first page holds the latest cases only", async () => {
    const caseSummaries = createCaseSummaries(ORG_ID, { caseCount: 100 });
    await cache.store(caseSummaries);

    expect(getIds((await readList()).cases)).toEqual(
      getIds(caseSummaries.slice(0, CASE_PAGE_SIZE)),
    );
  });
});

describe("row details", () => {
  test.each([
    ["active", 1, 2],
    ["active", 5, 0],
    ["closed", 1, 0],
  ])(
    "a case that is %s with %i of 3 notes read has %i unread",
    async (status, readNoteCount, expected) => {
      await cache.storeCases({
        case: { status, noteCountByAuthor: { [USER_ID]: 4, luis: 2, priya: 1 } },
      });
      await storeCaseDocument(`readMarkers/${USER_ID}_case`, { readNoteCount });

      const { cases } = await readList({ statusFilter: [] });

      expect(cases[0].unreadNoteCount).toBe(expected);
    },
  );

  test.each([
    [{ kind: "decedent", isInCare: true }, "Cooler A"],
    [{ kind: "decedent", isInCare: false }, null],
    [{ kind: "item", isInCare: true }, null],
  ])("the tag %j gives the location %s", async (tag, expectedLocation) => {
    await cache.storeCases({ case: {} });
    await storeCaseDocument("tags/tag", { ...tag, lastLocation: "Cooler A" });

    expect((await readList()).cases[0].location).toBe(expectedLocation);
  });
});

describe("pins", () => {
  const pinUpToLimit = async () => {
    const caseSummaries = createCaseSummaries(ORG_ID, { caseCount: MAX_PIN_COUNT + 1 });
    await cache.store(caseSummaries);
    const [extraId, ...pinnedIds] = getIds(caseSummaries);
    for (const caseId of pinnedIds) await pin(caseId);
    return { extraId, pinnedIds };
  };

  test("a pinned case is listed once", async () => {
    await cache.storeCases({ pinned: {}, other: {} });
    await pin("pinned");

    const { pinnedCases, cases } = await readList();

    expect([getIds(pinnedCases), getIds(cases)]).toEqual([["pinned"], ["other"]]);
  });

  test("a pinned case stays listed when the filters exclude it", async () => {
    await cache.storeCases({ closed: { status: "closed" } });
    await pin("closed");

    expect(getIds((await readList()).pinnedCases)).toEqual(["closed"]);
  });

  test("a 21st pin is refused", async () => {
    const { extraId } = await pinUpToLimit();

    expect(await pin(extraId)).toBe(false);
    expect(await listPinnedCaseIds(cache.session, ORG_ID)).not.toContain(extraId);
  });

  test("unpinning frees a slot", async () => {
    const { extraId, pinnedIds } = await pinUpToLimit();

    await unpinCase(cache.session, { orgId: ORG_ID, caseId: pinnedIds[0] });

    expect(await pin(extraId)).toBe(true);
  });
});
