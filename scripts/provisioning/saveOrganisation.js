import { getOrganisationPath } from "../../domain/paths.js";

/** Creates or updates an organisation. `syncEpoch` and fields that other systems added are kept. */
export async function saveOrganisation({ firestore }, { id, ...fields }) {
  const reference = firestore.doc(getOrganisationPath(id));
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const initialFields = snapshot.exists ? {} : { syncEpoch: 1 };
    transaction.set(reference, { ...initialFields, ...fields }, { merge: true });
  });
}
