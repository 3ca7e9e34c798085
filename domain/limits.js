// Lengths are UTF-16 units (String.length), the measure that Firestore rules use too.
// zod's `.max()` counts code points, so length checks go through `getLengthError`.
export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 200;
export const MAX_MULTILINE_LENGTH = 2_000;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_ID_NUMBER_LENGTH = 30;
// The capacity of the largest QR code.
export const MAX_TAG_CODE_LENGTH = 7_089;

// Firestore timestamps end with the year 9999.
export const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);

export const formatCount = (count) => count.toLocaleString("en-US");

/** Returns the message for a `text` longer than `maxLength`, or null. */
export const getLengthError = (text, maxLength) =>
  text.length > maxLength
    ? `This has ${formatCount(text.length)} characters. The limit is ${formatCount(maxLength)}.`
    : null;
