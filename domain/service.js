import { format } from "date-fns/format";

import { createMentionFields } from "./mentionFields.js";
import { defineRecord } from "./records/defineRecord.js";
import { createDateTimeField, createNameField, createTextField } from "./records/fields.js";
import { getZonedTime, getZoneName } from "./zonedTime.js";

/** Returns a name such as "Central Standard Time", or null when the phone's clock agrees. */
export const getDifferingZoneName = (epochMs, timeZone) =>
  getZonedTime(epochMs, timeZone) === format(epochMs, "HH:mm")
    ? null
    : getZoneName(epochMs, timeZone);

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
