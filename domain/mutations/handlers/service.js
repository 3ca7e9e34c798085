import { listMentionIds } from "../../mentions.js";
import { serviceRecord } from "../../service.js";
import { createCaseRecordHandler } from "../caseRecordHandler.js";
import { assertInDirectory, getMentionValues, notifyOnce } from "../mentionWrites.js";

const serviceEdit = createCaseRecordHandler({
  title: "Service details",
  collection: "service",
  record: serviceRecord,
  summaryFields: { serviceAt: "serviceAt", location: "serviceLocation" },
});

const updateService = {
  ...serviceEdit,
  validate: async (store, mutation, context) => {
    const changedFields = await serviceEdit.validate(store, mutation, context);
    await assertInDirectory(store, mutation.orgId, listMentionIds(changedFields.mentions ?? []));
    return changedFields;
  },
  apply: async (store, mutation, context) => {
    await serviceEdit.apply(store, mutation, context);
    const { path, notes, mentions } = await store.get(serviceEdit.getPath(mutation));
    await store.update(path, getMentionValues(notes, mentions));
  },
  finalize: async (store, mutation, context) => {
    const { path, notes, mentionIds } = await store.get(serviceEdit.getPath(mutation));
    await notifyOnce(store, mutation, context, {
      path,
      userIds: mentionIds,
      kind: "mention",
      tab: "service",
      text: notes,
    });
  },
};

export const serviceHandlers = { updateService };
