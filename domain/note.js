import { formatCount, MAX_NOTE_LENGTH } from "./limits.js";
import { getMemberName } from "./memberName.js";
import { createMentionFields } from "./mentionFields.js";
import {
  createMentionText,
  MAX_MENTION_COUNT,
  MENTION_LIMIT_ERROR,
  replaceRange,
} from "./mentions.js";
import { getCaseChildPath } from "./paths.js";
import { defineRecord } from "./records/defineRecord.js";
import { createMultiSelectField } from "./records/fields.js";

const APPEND_SEPARATOR = "\n\n";

export const getNotePath = (caseId, noteId) => getCaseChildPath(caseId, "notes", noteId);

export const getNoteText = ({ body, mentions }) => createMentionText(body, mentions);

/** Returns the `body` and `mentions` of `note` with those of `addition` as a new paragraph. */
export const joinNoteText = (note, addition) => {
  const original = { ...getNoteText(note), text: note.body + APPEND_SEPARATOR };
  const end = original.text.length;
  const { text, mentions } = replaceRange(original, { start: end, end }, getNoteText(addition));
  return { body: text, mentions };
};

/** Returns the message for an `addition` that would take `note` over a limit, or null. */
export const getAppendError = (note, addition) => {
  const { body, mentions } = joinNoteText(note, addition);
  if (body.length > MAX_NOTE_LENGTH) {
    return `The note would have ${formatCount(body.length)} characters. The limit is ${formatCount(MAX_NOTE_LENGTH)}. Add this as a new note instead.`;
  }
  return mentions.length > MAX_MENTION_COUNT ? MENTION_LIMIT_ERROR : null;
};

/** The number that `userId`'s read marker is compared with. */
export const countNotesByOthers = (caseSummary, userId) =>
  Object.entries(caseSummary.noteCountByAuthor ?? {})
    .filter(([authorId]) => authorId !== userId)
    .reduce((total, [, count]) => total + count, 0);

const defineNoteRecord = ({ leadingFields = [], rules, ...bodyDeclaration }) => {
  const { fields, groups } = createMentionFields({
    name: "body",
    icon: "note-text-outline",
    isRequired: true,
    ...bodyDeclaration,
  });
  const sections = [{ id: "note", fields: [...leadingFields, ...fields] }];
  return defineRecord({ sections, groups, rules });
};

export const noteRecord = defineNoteRecord({ label: "Note", requiredMessage: "Write the note" });

/** Its context also has `note`, the note that is added to. */
export const appendRecord = defineNoteRecord({
  label: "Addition",
  requiredMessage: "Write what you want to add",
  rules: [
    {
      fields: ["body"],
      getError: (addition, { note }) => getAppendError(note, addition),
    },
  ],
});

/** Its context also has `members`, the staff directory, and `coworkerOptions`, those to offer. */
export const coworkerTagRecord = defineNoteRecord({
  label: "Message",
  requiredMessage: "Write a message",
  leadingFields: [
    createMultiSelectField({
      name: "taggedIds",
      label: "Coworkers",
      icon: "account-multiple-outline",
      placeholder: "Choose who to tag",
      isRequired: true,
      requiredMessage: "Choose at least one coworker",
      options: ({ coworkerOptions }) => coworkerOptions,
      format: (userIds, { members }) =>
        [userIds]
          .flat()
          .map((userId) => getMemberName(members, userId))
          .join(", "),
    }),
  ],
});
