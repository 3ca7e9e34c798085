import { getSubjectKey, isOnBody } from "./tags.js";

const MOVEMENT_TYPES = ["assignment", "checkIn", "release", "cremation"];

export const UNTRACKED_STATE = {
  status: null,
  isInCare: false,
  inCareSinceAt: null,
  lastLocation: null,
  locationSinceAt: null,
  lastScanAt: null,
  lastScanBy: null,
  releasedTo: null,
};

/** Oldest first. `sequence` is the order of arrival, which only decides between equal times. */
export const sortEvents = (events) =>
  [...events].sort((first, second) => first.at - second.at || first.sequence - second.sequence);

export const isMovement = (event) => MOVEMENT_TYPES.includes(event.type);

/** The movements that count, oldest first: not voided, and not under a voided assignment. */
export const listEffectiveMovements = (events) => {
  const voidedIds = new Set(events.map(({ voidedEventId }) => voidedEventId).filter(Boolean));
  return sortEvents(events).filter(
    (event) =>
      isMovement(event) &&
      event.assignmentId &&
      !voidedIds.has(event.id) &&
      !voidedIds.has(event.assignmentId),
  );
};

const moveTo = (state, { location, at }) => {
  const hasMoved = !state.isInCare || state.lastLocation !== location;
  return {
    status: "inCare",
    isInCare: true,
    inCareSinceAt: state.isInCare ? state.inCareSinceAt : at,
    lastLocation: location,
    locationSinceAt: hasMoved ? at : state.locationSinceAt,
    releasedTo: null,
  };
};

const getMovementEffect = (state, event) => {
  if (event.type === "release") {
    return { status: "released", isInCare: false, releasedTo: event.recipientName };
  }
  if (event.type === "cremation") {
    return { ...moveTo(state, event), status: "sentToCremation", isInCare: event.isInHouse };
  }
  return moveTo(state, event);
};

/** Returns `state` after the movement `event`. A movement older than `state` changes nothing. */
export const advanceState = (state, event) =>
  event.at < state.lastScanAt
    ? state
    : {
        ...state,
        ...getMovementEffect(state, event),
        lastScanAt: event.at,
        lastScanBy: event.userId,
      };

/** Returns the state fields of `tag`, from all `events` of its case. */
export const replayState = (tag, events) =>
  listEffectiveMovements(events).reduce((state, event) => {
    if (getSubjectKey(event) === getSubjectKey(tag)) return advanceState(state, event);
    const isBodyCremated = isOnBody(tag) && event.isCrematedRemains;
    return isBodyCremated ? { ...state, status: "cremated", isInCare: false } : state;
  }, UNTRACKED_STATE);
