import { tzName, tzOffset } from "@date-fns/tz";

import { createMentionFields } from "./mentionFields.js";
import { defineRecord } from "./records/defineRecord.js";
import { createDateTimeField, createNameField, createTextField } from "./records/fields.js";

/** Returns a name such as "Central Standard Time", or null when the phone's clock agrees. */
export const getDifferingZoneName = (epochMs, timeZone) => {
  const phoneOffsetMinutes = -new Date(epochMs).getTimezoneOffset();
  if (tzOffset(timeZone, new Date(epochMs)) === phoneOffsetMinutes) return null;
  return tzName(timeZone, new Date(epochMs));
};

const notes = createMentionFields({ name: "notes", label: "Notes", icon: "note-text-outline" });

export const serviceRecord = defineRecord({
  sections: [
    {
      id: "service",
      title: "Service",
      fields: [
        createDateTimeField({
          name: "serviceAt",
          label: "Service date",
          timeLabel: "Service time",
          icon: "calendar-outline",
          describe: ({ serviceAt }, { organisation }) =>
            serviceAt ? getDifferingZoneName(serviceAt, organisation.timeZone) : null,
        }),
        createTextField({ name: "location", label: "Location", icon: "map-marker-outline" }),
        createNameField({ name: "officiant", label: "Officiant", icon: "account-tie-outline" }),
        ...notes.fields,
      ],
    },
  ],
  groups: notes.groups,
});
