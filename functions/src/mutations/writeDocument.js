import { FieldValue } from "firebase-admin/firestore";

import { encodeDocument } from "../../../domain/firestoreCodec.js";

/** Replaces `document` in the transaction. Phones find the change by its new `updatedAt`. */
export const writeDocument = (firestore, transaction, document) =>
  transaction.set(firestore.doc(document.path), {
    ...encodeDocument(document),
    updatedAt: FieldValue.serverTimestamp(),
  });
