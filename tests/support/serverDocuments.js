import { encodeDocument } from "../../domain/firestoreCodec.js";
import { getAdmin } from "./backend.js";

/** Writes documents at their `path` with the Admin SDK, as an import from the office would. */
export const writeServerDocuments = async (documents) => {
  const { firestore } = getAdmin();
  const batch = firestore.batch();
  for (const document of documents)
    batch.set(firestore.doc(document.path), encodeDocument(document));
  await batch.commit();
};
