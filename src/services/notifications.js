import { getPersonalPath } from "../../domain/paths.js";
import { listCachedOrganisations, queryDocuments, readDocument } from "../storage/documents.js";
import { addCaseNames, readActorNames } from "./relatedNames.js";

// Every organisation of the user is cached. Naming them lets SQLite use its index.
const USER_NOTIFICATIONS = `documents
  WHERE org_id IN (SELECT value FROM json_each(?)) AND collection = 'notifications'
    AND NOT is_deleted`;

const toOrgIdsParam = (organisations) => JSON.stringify(organisations.map(({ id }) => id));

const listUnreadNotifications = async (database) =>
  queryDocuments(database, `SELECT data FROM ${USER_NOTIFICATIONS} AND is_open = 1`, [
    toOrgIdsParam(await listCachedOrganisations(database)),
  ]);

export const countUnreadNotifications = async ({ database }) => {
  const [{ count }] = await database.all(
    `SELECT count(*) AS count FROM ${USER_NOTIFICATIONS} AND is_open = 1`,
    [toOrgIdsParam(await listCachedOrganisations(database))],
  );
  return count;
};

/** The newest notifications of all organisations, with `senderName`, `caseName` and `orgName`. */
export const listNotifications = async ({ database }, limit) => {
  const organisations = await listCachedOrganisations(database);
  const notifications = await queryDocuments(
    database,
    `SELECT data FROM ${USER_NOTIFICATIONS} ORDER BY sort_at DESC, path LIMIT ?`,
    [toOrgIdsParam(organisations), limit],
  );
  const actorNames = await readActorNames(database, notifications);
  return (await addCaseNames(database, notifications)).map((notification) => ({
    ...notification,
    senderName: notification.senderName ?? actorNames.get(notification.actorId) ?? "Someone",
    orgName: organisations.find(({ id }) => id === notification.orgId).name,
  }));
};

const createReadChange = ({ id, orgId }) => ({
  mutationType: "markNotificationRead",
  orgId,
  documentId: id,
  changedFields: { read: true },
});

export const markNotificationRead = async ({ database, queue }, notificationId) => {
  const notification = await readDocument(database, `notifications/${notificationId}`);
  if (notification && !notification.read) await queue.enqueue(createReadChange(notification));
};

export const markAllNotificationsRead = async ({ database, queue }) =>
  queue.enqueue(...(await listUnreadNotifications(database)).map(createReadChange));

export const getPreferencesPath = (userId, orgId) => getPersonalPath("preferences", userId, orgId);

export const readMutedKinds = async (executor, userId, orgId) =>
  (await readDocument(executor, getPreferencesPath(userId, orgId)))?.mutedKinds ?? [];

export const setKindMuted = async ({ database, queue, userId }, orgId, kind, isMuted) => {
  const storedKinds = await readMutedKinds(database, userId, orgId);
  const otherKinds = storedKinds.filter((storedKind) => storedKind !== kind);
  await queue.enqueue({
    mutationType: "setPreferences",
    orgId,
    documentId: orgId,
    changedFields: { mutedKinds: isMuted ? [...otherKinds, kind] : otherKinds },
  });
};
