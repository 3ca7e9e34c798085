import { parsePhoneNumberFromString } from "libphonenumber-js/min";

import { removeInvisibleCharacters } from "./invisibleCharacters.js";
import { createFailure, createSuccess } from "./parseResult.js";

// The US and Canada share one numbering plan, so one default serves both.
const PARSE_OPTIONS = { defaultCountry: "US", extract: false };

// Checked by length only: the bundled metadata would refuse area codes newer than the app.
const readPhoneNumber = (text) => {
  // "poste" is French for "extension".
  const plainText = removeInvisibleCharacters(text).replace(/poste/i, "ext.").trim();
  const number = parsePhoneNumberFromString(plainText, PARSE_OPTIONS);
  if (!number?.isPossible()) return null;
  const lacksAreaCode = number.countryCallingCode === "1" && number.nationalNumber.length < 10;
  return lacksAreaCode ? null : number;
};

/** Returns "(416) 555-0134 ext. 12" or "+44 20 7946 0958"; unrecognised `text` as it is. */
export const formatPhone = (text) => {
  const number = readPhoneNumber(text);
  if (!number) return text;
  return number.countryCallingCode === "1" ? number.formatNational() : number.formatInternational();
};

export const parsePhone = (text) => {
  if (readPhoneNumber(text)) return createSuccess(formatPhone(text));
  return /[a-z]{2}/i.test(text)
    ? createFailure("Enter one phone number with its area code, and no other words")
    : createFailure("Enter a phone number with its area code");
};

// The office system may store numbers that this module would refuse.
const getDigits = (text) => text.replace(/[^\d+]/g, "");

/** Returns a `tel:` URL. The comma makes the phone pause before it dials the extension. */
export const getCallUrl = (text) => {
  const number = readPhoneNumber(text);
  if (!number) return `tel:${getDigits(text)}`;
  return number.ext ? `tel:${number.number},${number.ext}` : `tel:${number.number}`;
};

export const getSmsUrl = (text) => `sms:${readPhoneNumber(text)?.number ?? getDigits(text)}`;
