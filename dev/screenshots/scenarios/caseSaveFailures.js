import { encodeDocument } from "../../../domain/firestoreCodec.js";
import { getPersonalPath } from "../../../domain/paths.js";
import { MAX_PIN_COUNT } from "../../../src/services/pins.js";
import { createSeeder } from "../../seed/seeder.js";
import { createSteps } from "../featureSteps.js";

const ORG_ID = "alder-creek";

const addPinnedCases = async ({ firestore }) => {
  for (let index = 0; index < MAX_PIN_COUNT; index += 1) {
    const caseId = `pinned-${index}`;
    const time = Date.now();
    await createSeeder({ firestore }).apply("owen", time, {
      orgId: ORG_ID,
      caseId,
      mutationType: "createCase",
      changedFields: { caseType: "burial", lastName: `Pinned ${index + 1}` },
    });
    const pin = { userId: "owen", orgId: ORG_ID, caseId, pinnedAt: time, isDeleted: false };
    await firestore
      .doc(getPersonalPath("pins", "owen", caseId))
      .set(encodeDocument({ ...pin, version: 1, updatedAt: time }));
  }
};

// A save needs an id, so this fails the next one as a storage error would.
const failNextSave = (page) =>
  page.evaluate(() => {
    const { random } = globalThis.laurelDev;
    const { createId } = random;
    random.createId = () => {
      random.createId = createId;
      throw new Error("createId failed on purpose");
    };
  });

export default async ({ page, capture, signIn, setOffline, admin }) => {
  const { press, fill, waitForText, waitForRemoval, openCase } = createSteps(page);

  await addPinnedCases(admin);
  await signIn();
  await waitForText(`Pinned ${MAX_PIN_COUNT}`);
  await openCase("Ruth Takahashi");
  await press(/^Pin/);
  await waitForText("Unpin a case first");
  await capture("case-pin-limit");
  await waitForRemoval("Unpin a case first");
  await press("Back");

  await openCase("Margaret O’Neill");
  await press("Vitals", "tab");
  await waitForText("Margaret Anne O’Neill");
  await setOffline(true);
  await press("Edit vitals");
  await fill("Place of death", "Mercy Hospice, Room 4");
  await page.getByLabel("SSN", { exact: true }).focus();
  await fill("SSN", "536-90-4388");
  await failNextSave(page);
  await press("Save");
  await waitForText("Not saved");
  await capture("case-form-not-saved");
  await press("Save");

  await createSeeder({ firestore: admin.firestore }).apply("luis", Date.now(), {
    orgId: ORG_ID,
    caseId: "margaret-oneill",
    mutationType: "updateVitals",
    changedFields: { placeOfDeath: "Mercy General Hospital", govIdNumber: "536904377" },
    baseValues: { placeOfDeath: "Mercy Hospice", govIdNumber: "536904399" },
  });
  await setOffline(false);
  await waitForText("Keep selected");
  await capture("sync-conflict-two-fields");
};
