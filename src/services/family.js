import { enqueueChange, getCaseTarget } from "./changes.js";

export const addContact = (session, { orgId, caseId }, fields) =>
  enqueueChange(session, "addContact", { orgId, caseId, id: session.createId() }, fields);

export const updateContact = (session, contact, { changedFields, baseValues }) =>
  enqueueChange(session, "updateContact", contact, changedFields, baseValues);

export const removeContact = (session, contact) => enqueueChange(session, "removeContact", contact);

export const sendMessage = (session, { orgId, caseId }, body) =>
  enqueueChange(session, "sendMessage", { orgId, caseId, id: session.createId() }, { body });

export const retryMessage = (session, message) => enqueueChange(session, "retryMessage", message);

export const markAnswered = (session, { orgId, id, lastInboundAt }) =>
  enqueueChange(session, "markAnswered", getCaseTarget(orgId, id), { answeredAt: lastInboundAt });
