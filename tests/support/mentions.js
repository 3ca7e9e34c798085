import { listServerDocuments } from "./mutations.js";

export const createMention = (member, start = 0) => ({
  userId: member.id,
  name: member.displayName,
  start,
});

export const listCaseNotifications = (caseId) => listServerDocuments("notifications", { caseId });
