import { getPersonalPath } from "../../paths.js";

const createPersonalHandler = (title, collection, mergeFields = (_, fields) => fields) => {
  const getPath = ({ authorId, documentId }) => getPersonalPath(collection, authorId, documentId);
  return {
    title,
    isPersonal: true,
    getPath,
    apply: async (store, mutation) => {
      const { authorId, orgId, caseId, changedFields } = mutation;
      const document = await store.get(getPath(mutation));
      store.set(getPath(mutation), {
        userId: authorId,
        orgId,
        ...(caseId && { caseId }),
        ...mergeFields(document, changedFields),
      });
    },
  };
};

const getNotificationPath = ({ documentId }) => `notifications/${documentId}`;

export const personalHandlers = {
  /** `documentId` is the case id; `changedFields` is `{ pinnedAt, isDeleted }`. */
  setPin: createPersonalHandler("Pin", "pins"),

  /** `documentId` is the case id; `changedFields` is `{ readNoteCount }`. */
  markNotesRead: createPersonalHandler("Notes read", "readMarkers", (marker, fields) => ({
    readNoteCount: Math.max(marker?.readNoteCount ?? 0, fields.readNoteCount),
  })),

  /** `documentId` is the organisation id; `changedFields` is `{ mutedKinds }`. */
  setPreferences: createPersonalHandler("Notification settings", "preferences"),

  markNotificationRead: {
    title: "Notification read",
    isPersonal: true,
    getPath: getNotificationPath,
    apply: (store, mutation) => store.update(getNotificationPath(mutation), { read: true }),
  },
};
