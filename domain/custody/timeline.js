import { describeTag, formatTagCode, getSubjectKey, getTagIcon, isOnBody } from "./tags.js";
import { advanceState, listEffectiveMovements, sortEvents, UNTRACKED_STATE } from "./tagState.js";

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// An event without `kind` is waiting behind a conflict, so its tag is not known.
const isAboutPerson = (event) => !event.kind || isOnBody(event);

const formatTitle = (event, action) =>
  isAboutPerson(event) ? capitalize(action) : `${describeTag(event)} ${action}`;

const formatTag = ({ code, replacedCode }) =>
  replacedCode
    ? `Tag ${formatTagCode(code)}, first recorded as ${formatTagCode(replacedCode)}`
    : `Tag ${formatTagCode(code)}`;

const describeAssignment = (event) =>
  event.isCrematedRemains
    ? {
        icon: getTagIcon(event),
        action: "Cremated remains received",
        title: `Cremated remains received at ${event.location}`,
        details: [`Disc ${event.discNumber}`, event.container, formatTag(event)],
      }
    : {
        icon: "tag-outline",
        action: formatTitle(event, "tagged"),
        title: formatTitle(event, `tagged at ${event.location}`),
        details: [formatTag(event)],
      };

const describeCheckIn = (event, from) => {
  const isMoveOfPerson = isAboutPerson(event) && Boolean(from) && from !== event.location;
  return {
    icon: isAboutPerson(event) ? "map-marker-outline" : getTagIcon(event),
    action: formatTitle(event, "checked in"),
    title: isMoveOfPerson
      ? `${from} to ${event.location}`
      : formatTitle(event, `checked in at ${event.location}`),
    isOriginInTitle: isMoveOfPerson,
  };
};

const describeRelease = (event) => ({
  icon: "handshake-outline",
  action: formatTitle(event, "released"),
  title: formatTitle(event, `released to ${event.recipientName}`),
  details: [event.recipientRelationship, event.note],
});

const describeCremation = (event) => ({
  icon: "clipboard-check-outline",
  action: "Sent to cremation",
  title: `Sent to cremation at ${event.location}`,
  details: [
    event.isInHouse ? "In-house" : "Outside crematory",
    `${formatTag(event)} matched`,
    event.pacemaker === "removed" ? "Pacemaker removed" : "No pacemaker",
    "Authorisation, permit and belongings confirmed",
  ],
});

const describeVerification = (event) =>
  event.isMatch
    ? { icon: "shield-check-outline", title: "Identity verified", details: [formatTag(event)] }
    : {
        icon: "shield-alert-outline",
        tone: "error",
        title: "Identity did not match",
        details: [formatTag(event)],
      };

const DESCRIBERS = {
  assignment: describeAssignment,
  checkIn: describeCheckIn,
  release: describeRelease,
  cremation: describeCremation,
  verification: describeVerification,
};

// A newer app version may have recorded a type that this version does not declare.
const describeUndeclared = () => ({ icon: "tag-outline", title: "Custody entry" });

const describeEvent = (event, from) => (DESCRIBERS[event.type] ?? describeUndeclared)(event, from);

const describeVoid = (event, voidedEvent) => ({
  icon: "undo-variant",
  tone: "neutral",
  title: "Entry voided",
  details: [voidedEvent && describeEvent(voidedEvent).title, event.reason],
});

/** Where each effective movement started: the subject's location, or whoever held it. */
const mapOrigins = (events) => {
  const stateBySubject = new Map();
  const originByEventId = new Map();
  for (const event of listEffectiveMovements(events)) {
    const state = stateBySubject.get(getSubjectKey(event)) ?? UNTRACKED_STATE;
    originByEventId.set(event.id, state.releasedTo ?? state.lastLocation);
    stateBySubject.set(getSubjectKey(event), advanceState(state, event));
  }
  return originByEventId;
};

const getDestination = (event) => {
  if (event.type === "release") return event.recipientName;
  return ["verification", "void"].includes(event.type) ? null : event.location;
};

/**
 * Returns a case's `events` oldest first, each as
 * `{ event, icon, tone, title, isOriginInTitle, action, details, from, to, isVoided }`. `action` is
 * the title without its locations. `from` is derived here, because a late event can change what
 * preceded another.
 */
export const buildTimeline = (events) => {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const voidedIds = new Set(events.map(({ voidedEventId }) => voidedEventId).filter(Boolean));
  const originByEventId = mapOrigins(events);

  return sortEvents(events).map((event) => {
    const from = originByEventId.get(event.id) ?? null;
    const isVoid = event.type === "void";
    const description = isVoid
      ? describeVoid(event, eventsById.get(event.voidedEventId))
      : describeEvent(event, from);
    return {
      tone: "primary",
      action: description.title,
      ...description,
      details: (description.details ?? []).filter(Boolean),
      event,
      from,
      to: getDestination(event),
      isVoided: !isVoid && (voidedIds.has(event.id) || voidedIds.has(event.assignmentId)),
    };
  });
};
