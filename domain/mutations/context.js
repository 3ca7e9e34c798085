import { millisecondsInMinute } from "date-fns/constants";

/**
 * What a handler knows besides the store. `time` is when the author made the change: the phone's
 * clock corrected by its offset, and never later than `receivedAt` (which only the server has).
 * `currentDate` is the author's calendar day.
 */
export const createMutationContext = ({ mutation, organisation, author, receivedAt }) => {
  const correctedTime = Math.max(0, mutation.createdAt + mutation.clockOffsetMs);
  const time = Math.min(correctedTime, receivedAt ?? correctedTime);
  const localTime = (receivedAt ?? time) + mutation.utcOffsetMinutes * millisecondsInMinute;
  return {
    organisation,
    country: organisation.country,
    author,
    time,
    receivedAt,
    currentDate: new Date(localTime).toISOString().slice(0, 10),
  };
};
