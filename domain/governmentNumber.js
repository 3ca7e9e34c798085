import { MAX_ID_NUMBER_LENGTH } from "./limits.js";
import { createFailure, createSuccess } from "./parseResult.js";
import { removeSeparators } from "./separators.js";

const VISIBLE_CHARACTER_COUNT = 4;

const isIssuedSsn = (digits) => /^(?!000|666|9)\d{3}(?!00)\d{2}(?!0000)\d{4}$/.test(digits);

const passesLuhnCheck = (digits) => {
  const terms = [...digits].map((digit, index) => Number(digit) * (index % 2 ? 2 : 1));
  return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
};

const isIssuedSin = (digits) => Number(digits) !== 0 && passesLuhnCheck(digits);

const NUMBER_TYPES = {
  US: {
    name: "SSN",
    isIssued: isIssuedSsn,
    pattern: /^(\d{3})(\d{2})(\d{4})$/,
    layout: "$1-$2-$3",
  },
  CA: {
    name: "SIN",
    isIssued: isIssuedSin,
    pattern: /^(\d{3})(\d{3})(\d{3})$/,
    layout: "$1 $2 $3",
  },
};

/** Parses an SSN or a SIN, by `country`, to nine digits. */
export const parseGovernmentNumber = (text, { country }) => {
  const { name, isIssued, pattern } = NUMBER_TYPES[country];
  const digits = removeSeparators(text);
  if (!pattern.test(digits)) {
    return createFailure(`Enter the 9 digits of the ${name}, or leave it blank if unknown`);
  }
  if (!isIssued(digits)) {
    return createFailure(`This is not a valid ${name}. Check it, or leave it blank if unknown.`);
  }
  return createSuccess(digits);
};

export const formatGovernmentNumber = (digits, { country }) =>
  digits.replace(NUMBER_TYPES[country].pattern, NUMBER_TYPES[country].layout);

export const parseIdNumber = (text) => {
  const idNumber = removeSeparators(text);
  return /^[a-z\d]+$/i.test(idNumber) && idNumber.length <= MAX_ID_NUMBER_LENGTH
    ? createSuccess(idNumber.toUpperCase())
    : createFailure(`Use 1 to ${MAX_ID_NUMBER_LENGTH} letters and digits`);
};

/** Hides all but the last four characters, or all of a short number. Separators stay. */
export const maskNumber = (text) => {
  const visibleCount = text.length >= 2 * VISIBLE_CHARACTER_COUNT ? VISIBLE_CHARACTER_COUNT : 0;
  const splitIndex = text.length - visibleCount;
  return text.slice(0, splitIndex).replace(/[^\s-]/g, "•") + text.slice(splitIndex);
};

// Nine digits, bare or grouped as an SSN or a SIN.
const NUMBER_IN_TEXT =
  /(?<!\d)(\d{9}|\d{3}[ .–-]\d{2}[ .–-]\d{4}|\d{3}[ .–-]\d{3}[ .–-]\d{3})(?!\d)/g;

/** Hides every digit of what looks like an SSN or a SIN in free text. */
export const maskNumbersInText = (text) =>
  text.replace(NUMBER_IN_TEXT, (number) => number.replace(/\d/g, "•"));
