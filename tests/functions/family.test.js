import { randomUUID } from "node:crypto";

import { getContactPath } from "../../domain/family/contact.js";
import { getAdmin } from "../support/backend.js";
import { createTeam, listServerDocuments, readServerDocument } from "../support/mutations.js";

let director, staff, caseId;

const createChange = (mutationType, documentId, changedFields = {}, baseValues = {}) => ({
  mutationType,
  caseId,
  documentId,
  changedFields,
  baseValues,
});

const addContact = async (fields) => {
  const contactId = randomUUID();
  await director.apply(createChange("addContact", contactId, { name: "Claire", ...fields }));
  return contactId;
};

const readContact = (contactId) => readServerDocument(getContactPath(caseId, contactId));

beforeAll(async () => {
  ({ director, staff } = await createTeam());
});

beforeEach(async () => {
  caseId = await director.createCase({ lastName: randomUUID() });
});

describe("contacts", () => {
  test("a new contact is stored normalised", async () => {
    const contactId = await addContact({ phone: "416.555.0134", email: " Claire@Example.COM " });

    expect(await readContact(contactId)).toMatchObject({
      name: "Claire",
      relationship: null,
      phone: "(416) 555-0134",
      email: "claire@example.com",
      isInformant: false,
    });
  });

  test.each([
    ["name", { name: " " }],
    ["phone", { name: "Claire", phone: "555" }],
    ["email", { name: "Claire", email: "claire" }],
    ["orgId", { name: "Claire", orgId: "other" }],
  ])("a contact with an invalid %s is rejected", async (field, fields) => {
    const result = await director.send(createChange("addContact", randomUUID(), fields));

    expect(result).toMatchObject({ reason: "invalid-fields", issues: [{ field }] });
  });

  test("a new informant replaces the previous one", async () => {
    await addContact({ isInformant: true });
    const contactId = await addContact({ name: "Sean" });

    await staff.apply(
      createChange("updateContact", contactId, { isInformant: true }, { isInformant: false }),
    );

    const informants = await listServerDocuments(`cases/${caseId}/family`, { isInformant: true });
    expect(informants).toMatchObject([{ name: "Sean" }]);
  });

  test("two edits of one field conflict", async () => {
    const contactId = await addContact();
    const rename = (name) => createChange("updateContact", contactId, { name }, { name: "Claire" });
    await director.apply(rename("Clare"));

    expect(await staff.send(rename("Clara"))).toMatchObject({ status: "conflict" });
  });

  test("a removed contact becomes a tombstone", async () => {
    const contactId = await addContact();

    await staff.apply(createChange("removeContact", contactId));

    expect(await readContact(contactId)).toMatchObject({ isDeleted: true, version: 2 });
  });

  test("a removed contact cannot be edited", async () => {
    const contactId = await addContact();
    await staff.apply(createChange("removeContact", contactId));

    const result = await director.send(createChange("updateContact", contactId, { name: "Clare" }));

    expect(result).toMatchObject({ status: "rejected", reason: "not-found" });
  });
});

describe("replies", () => {
  test.each([
    ["a blank body", { body: " " }, "Write a message"],
    ["10,001 characters", { body: "a".repeat(10_001) }, "This has 10,001 characters"],
    ["a state of its own", { body: "Yes", state: "sent" }, "state"],
  ])("a reply with %s is rejected", async (_, fields, message) => {
    const result = await director.send(createChange("sendMessage", randomUUID(), fields));

    expect(result).toMatchObject({ status: "rejected", message: expect.stringContaining(message) });
  });

  test("a closed case accepts no reply", async () => {
    await getAdmin().firestore.doc(`cases/${caseId}`).update({ status: "closed" });

    const result = await director.send(createChange("sendMessage", randomUUID(), { body: "Yes" }));

    expect(result).toMatchObject({ status: "rejected", reason: "case-closed" });
  });

  test("only the author retries a reply", async () => {
    const messageId = randomUUID();
    await director.apply(createChange("sendMessage", messageId, { body: "Yes" }));

    const result = await staff.send(createChange("retryMessage", messageId));

    expect(result).toMatchObject({ status: "rejected", reason: "not-author" });
  });
});
