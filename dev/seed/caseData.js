import { getCasePath } from "../../domain/paths.js";
import { seedCases } from "./cases.js";
import { seedCustody } from "./custody.js";
import { seedFamily } from "./family.js";
import { seedNotes } from "./notes.js";
import { seedPins } from "./pins.js";
import { createSeeder } from "./seeder.js";
import { seedTasks } from "./tasks.js";

/** Fills the provisioned organisations with cases and everything that belongs to them. */
export const seedCaseData = async ({ firestore, now }) => {
  const seeder = createSeeder({ firestore, now });
  const cases = await seedCases(seeder);
  for (const seedFeature of [seedNotes, seedTasks, seedFamily, seedCustody, seedPins]) {
    await seedFeature(seeder, cases);
  }
  // Last, because a closed case accepts no further change.
  for (const { id, status } of cases.filter((seedCase) => seedCase.status)) {
    await firestore.doc(getCasePath(id)).update({ status });
  }
};
