// The stand-in's own data. It is kept in the Firestore emulator, where no rule exposes it, so that
// it is saved, cleared and seeded together with the cases.

export const getThreadReference = (firestore, caseId) => firestore.doc(`portalStandIn/${caseId}`);

/** Keeps the highest version of each message and note. */
export const storePortalEvent = (firestore, event) =>
  firestore.runTransaction(async (transaction) => {
    const reference = getThreadReference(firestore, event.caseId);
    const { entries = [], ...thread } = (await transaction.get(reference)).data() ?? {};
    const storedEntry = entries.find(({ id }) => id === event.id);
    if (storedEntry?.version >= event.version) return;
    const otherEntries = entries.filter((entry) => entry !== storedEntry);
    transaction.set(reference, { ...thread, entries: [...otherEntries, event] });
  });

export const setPortalFailing = (firestore, caseId, isFailing) =>
  getThreadReference(firestore, caseId).set({ isFailing }, { merge: true });

/** Returns `{ isFailing, entries }`. An entry is the latest event of a message or a note. */
export const decodeThread = (snapshot) => ({ isFailing: false, entries: [], ...snapshot.data() });

export const readPortalThread = async (firestore, caseId) =>
  decodeThread(await getThreadReference(firestore, caseId).get());
