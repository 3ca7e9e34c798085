import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { formatQuantity } from "../quantity.js";
import { normalizeSearchText } from "../searchText.js";
import { getSubjectKey } from "./tags.js";

const DURATION_UNITS = [
  { name: "day", ms: millisecondsInDay },
  { name: "hour", ms: millisecondsInHour },
  { name: "minute", ms: millisecondsInMinute },
];

/** Returns the whole units of the largest unit that fits: "2 days", "1 hour". */
export const formatDuration = (durationMs) => {
  const unit = DURATION_UNITS.find(({ ms }) => durationMs >= ms);
  if (!unit) return "Just now";
  return formatQuantity(Math.floor(durationMs / unit.ms), unit.name);
};

const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

const listNamesakeGroups = (people) => {
  const cases = [
    ...new Map(people.map(({ caseSummary }) => [caseSummary.id, caseSummary])).values(),
  ];
  const casesByLastName = groupBy(cases, ({ lastName }) => normalizeSearchText(lastName));
  return [...casesByLastName.values()].filter((namesakes) => namesakes.length > 1);
};

/**
 * Takes `[{ tag, caseSummary }]` for the tags in care, and leaves out items. Returns
 * `locations`, `[{ name, people }]` in the order of `locationOrder` with the longest stay first,
 * and `namesakeGroups`, the lists of cases that share a last name.
 */
export const summarizeCare = (tagsInCare, locationOrder) => {
  const decedentTags = tagsInCare.filter(
    ({ tag, caseSummary }) => caseSummary && tag.kind === "decedent",
  );
  const tagsBySubject = groupBy(decedentTags, ({ tag }) => `${tag.caseId}/${getSubjectKey(tag)}`);
  const subjects = [...tagsBySubject.values()].map(([firstTag]) => firstTag);
  const namesakeGroups = listNamesakeGroups(subjects);
  const namesakeIds = new Set(namesakeGroups.flat().map(({ id }) => id));
  const people = subjects
    .map((subject) => ({ ...subject, hasNamesake: namesakeIds.has(subject.caseSummary.id) }))
    .sort((first, second) => first.tag.locationSinceAt - second.tag.locationSinceAt);

  const peopleByLocation = groupBy(people, ({ tag }) => tag.lastLocation);
  const locations = [...new Set([...locationOrder, ...peopleByLocation.keys()])]
    .filter((name) => peopleByLocation.has(name))
    .map((name) => ({ name, people: peopleByLocation.get(name) }));
  return { locations, namesakeGroups };
};
