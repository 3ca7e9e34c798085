// These forms describe other people, so the phone must not offer its owner's details.
const VERBATIM = { autoCorrect: false, spellCheck: false, autoComplete: "off" };

/** Text input props by a field's `input`. */
export const KEYBOARD_PROPS = {
  text: { autoCapitalize: "sentences", autoComplete: "off" },
  multiline: { autoCapitalize: "sentences", autoComplete: "off", multiline: true },
  name: { ...VERBATIM, autoCapitalize: "words" },
  place: { ...VERBATIM, autoCapitalize: "words" },
  code: { ...VERBATIM, autoCapitalize: "characters" },
  digits: { ...VERBATIM, keyboardType: "number-pad" },
  // The phone pad has no "x" for an extension, but its "#" and "," keys are read as one.
  phone: { ...VERBATIM, keyboardType: "phone-pad" },
  email: { ...VERBATIM, autoCapitalize: "none", keyboardType: "email-address" },
  postalCode: {
    ...VERBATIM,
    autoCapitalize: "characters",
    keyboardType: "numbers-and-punctuation",
  },
  // Dates and times take letters too: "March", "pm". Android shows its default keyboard.
  dateOrTime: { ...VERBATIM, autoCapitalize: "words", keyboardType: "numbers-and-punctuation" },
};

/** A return key that keeps the keyboard open for the next input. */
export const NEXT_KEY_PROPS = { returnKeyType: "next", submitBehavior: "submit" };
