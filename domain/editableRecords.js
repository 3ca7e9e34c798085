import { demographicsRecord } from "./demographics.js";
import { intakeRecord } from "./intake.js";
import { vitalsRecord } from "./vitals.js";

/** The case records that share one read view and one form, by collection. */
export const EDITABLE_RECORDS = {
  vitals: { record: vitalsRecord, editTitle: "Edit vitals" },
  demographics: { record: demographicsRecord, editTitle: "Edit demographics" },
  intake: { record: intakeRecord, editTitle: "Edit first call and care" },
};
