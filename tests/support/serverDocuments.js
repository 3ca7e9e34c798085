import { Timestamp } from "firebase-admin/firestore";

import { encodeDocument } from "../../domain/firestoreCodec.js";
import { getAdmin } from "./backend.js";

// The Admin SDK is loaded outside Jest's sandbox, and does not recognise a Date made inside it.
const replaceDates = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value instanceof Date ? Timestamp.fromMillis(value.getTime()) : value,
    ]),
  );

/** Writes documents at their `path` with the Admin SDK, as an import from the office would. */
export const writeServerDocuments = async (documents) => {
  const { firestore } = getAdmin();
  const batch = firestore.batch();
  for (const document of documents) {
    batch.set(firestore.doc(document.path), replaceDates(encodeDocument(document)));
  }
  await batch.commit();
};
