import { getNotificationKind } from "../../domain/notificationKinds.js";
import { listCachedOrganisations, listOpenDocuments } from "../storage/documents.js";
import { getFeedMarkerKey, readMarker, SYNC_MARKERS, writeMarker } from "../storage/syncMarkers.js";
import { createTaskScope } from "../sync/taskScope.js";
import { readMutedKinds } from "./notifications.js";

// The marker lists the unread notifications already seen. It is erased with the cache, so the
// backlog of every first sync is recorded without an alert.
const getAlertMarkerKey = (orgId) => `alerts/${orgId}`;

const takeNewNotifications = async (transaction, orgId) => {
  if (!(await readMarker(transaction, getFeedMarkerKey(orgId, "notifications")))) return [];
  const key = getAlertMarkerKey(orgId);
  const seenIds = await readMarker(transaction, key);
  const unreadNotifications = await listOpenDocuments(transaction, orgId, "notifications");
  const seenIdSet = new Set(seenIds);
  const newNotifications = unreadNotifications.filter(({ id }) => !seenIdSet.has(id));
  if (!seenIds || newNotifications.length > 0) {
    await writeMarker(transaction, { key, orgId, value: unreadNotifications.map(({ id }) => id) });
  }
  return seenIds ? newNotifications.reverse() : [];
};

/** What `pushGateway.onOpen` delivers when the notification is tapped. */
export const toOpenData = ({ id, userId, orgId, targetPath }) => ({
  notificationId: id,
  userId,
  orgId,
  targetPath,
});

const takeAlerts = async (transaction, userId) => {
  const alerts = [];
  for (const organisation of await listCachedOrganisations(transaction)) {
    const notifications = await takeNewNotifications(transaction, organisation.id);
    const mutedKinds = await readMutedKinds(transaction, userId, organisation.id);
    for (const notification of notifications) {
      if (mutedKinds.includes(notification.kind)) continue;
      alerts.push({
        id: notification.id,
        title: getNotificationKind(notification.kind).alertTitle,
        body: organisation.name,
        data: toOpenData(notification),
      });
    }
  }
  return alerts;
};

// A feed that starts empty changes only its marker.
const isFeedChange = ({ collection, caseId }) =>
  collection === "notifications" || (collection === SYNC_MARKERS && !caseId);

/** Presents each newly arrived notification once. The returned function stops and dismisses them. */
export const startNotificationAlerts = ({ database, userId, sync }, pushGateway) => {
  const scope = createTaskScope(sync.events);
  let isRegistered = false;

  const presentAlerts = scope.createWorker(async () => {
    const alerts = await database.runTransaction((transaction) => takeAlerts(transaction, userId));
    // The permission prompt waits until there is something to show.
    if (alerts.length > 0 && !isRegistered) {
      await pushGateway.register();
      isRegistered = true;
    }
    for (const alert of alerts) {
      if (!scope.isStopped()) await pushGateway.present(alert);
    }
  });

  scope.onStop(
    database.subscribe((changes) => {
      if (changes.some(isFeedChange)) presentAlerts();
    }),
  );
  scope.onStop(pushGateway.onMessage(() => sync.resume()));
  scope.onStop(() => pushGateway.dismissAll().catch((error) => sync.events.emit("error", error)));
  presentAlerts();
  return scope.stop;
};
