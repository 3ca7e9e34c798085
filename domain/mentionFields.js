import { z } from "zod";

import { getLengthError, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from "./limits.js";
import { areMentionsInOrder, MAX_MENTION_COUNT, MENTION_LIMIT_ERROR } from "./mentions.js";
import { idSchema } from "./mutations/envelope.js";
import { createFailure, createSuccess } from "./parseResult.js";
import { createMultilineField } from "./records/fields.js";
import { toTransform } from "./records/fieldSchema.js";

// Only the end is trimmed, because mentions count from the start of the text.
const parseText = (typedText) => {
  const text = typedText.trimEnd();
  const lengthError = getLengthError(text, MAX_NOTE_LENGTH);
  return lengthError ? createFailure(lengthError) : createSuccess(text);
};

const mentionListSchema = z
  .array(
    z.strictObject({
      userId: idSchema,
      name: z.string().min(1).max(MAX_TEXT_LENGTH),
      start: z.int().nonnegative(),
    }),
  )
  .max(MAX_MENTION_COUNT, MENTION_LIMIT_ERROR)
  .refine(areMentionsInOrder, "mentions must be sorted by start and must not overlap");

/**
 * Declares a text field and the record's `mentions` field, for `defineRecord`. They are one group,
 * so a conflict keeps both from the same side.
 */
export const createMentionFields = (declaration) => {
  const { name, label, icon } = declaration;
  const shared = { icon, group: name, isOmittedFromAudit: true };
  return {
    fields: [
      createMultilineField({
        ...shared,
        maxLength: MAX_NOTE_LENGTH,
        createSchema: () => z.string().transform(toTransform(parseText)),
        ...declaration,
      }),
      {
        ...shared,
        name: "mentions",
        label: "Mentions",
        isHidden: true,
        emptyValue: [],
        createSchema: () => mentionListSchema,
        format: (mentions) => mentions.map((mention) => mention.name).join(", "),
        toInput: (mentions) => mentions ?? [],
      },
    ],
    groups: { [name]: { label, format: (values) => values[name] } },
  };
};
