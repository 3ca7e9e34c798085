/**
 * Field builders for `defineRecord`. Each takes the field's declaration:
 *
 *   name, label, icon   required; `icon` is a Material Design Icons name
 *   hint                text under the input
 *   isRequired          with an optional `requiredMessage`
 *   countries           the countries that have the field; all when absent
 *   byCountry           declaration overrides, e.g. `{ CA: { label: "SIN" } }`
 *   group               key in the record's `groups`; its fields count as one in a conflict
 *   isSensitive         masked wherever it is formatted
 *   isOmittedFromAudit  the audit event names the field without its values
 *   isHidden            has no input of its own in a form
 *   isHalfWidth         shares a form row with the next half-width field
 *   isHiddenWhenBlank   has no "Not recorded" row in the read view
 *   allowsUnknown       accepts "Unknown" in place of a value
 *   isPerson            the form offers the screen's people, such as family contacts
 *   fillsFromPerson     other fields that the chosen person fills, e.g. `{ phone: "callerPhone" }`
 *   describe            `(values, context) => text` derived from the record, e.g. the age
 *
 * and adds `input` (the form control), `emptyValue` (what a blank is stored as), `createSchema`
 * (zod, for a value that is not blank), `format` (stored value to text) and `toInput` (stored
 * value to the control's value).
 */
import { z } from "zod";

import { ADDRESS_PARTS, formatAddress, parsePostalCode } from "../address.js";
import { formatCalendarDate, parseCalendarDate } from "../calendarDate.js";
import { normalizeEmail } from "../email.js";
import {
  getLengthError,
  MAX_EMAIL_LENGTH,
  MAX_INSTANT_MS,
  MAX_MULTILINE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from "../limits.js";
import { UNKNOWN } from "../options.js";
import { createFailure, createSuccess } from "../parseResult.js";
import { formatPhone, parsePhone } from "../phone.js";
import { formatTimeOfDay, isTimeOfDay, parseTimeOfDay } from "../timeOfDay.js";
import { formatZonedDateTime, getZonedDate, getZonedTime, toInstant } from "../zonedTime.js";
import { isBlank, isUnknown, toTransform } from "./fieldSchema.js";

const OPTION_ERROR = "Choose from the list";
const INSTANT_RANGE_ERROR = "Check the year";

const createTextSchema = (maxLength) =>
  z
    .string()
    .trim()
    .transform(
      toTransform((text) => {
        const lengthError = getLengthError(text, maxLength);
        return lengthError ? createFailure(lengthError) : createSuccess(text);
      }),
    );

/** Returns a schema for short text that `parse` validates and normalises. */
export const createParsedTextSchema = (parse) =>
  createTextSchema(MAX_TEXT_LENGTH).transform(toTransform(parse));

export const createTextField = ({
  maxLength = MAX_TEXT_LENGTH,
  format = String,
  ...declaration
}) => ({
  input: "text",
  emptyValue: null,
  maxLength,
  createSchema: () => createTextSchema(maxLength),
  format,
  toInput: (value, context) => (isBlank(value) ? "" : format(value, context)),
  ...declaration,
});

export const createMultilineField = (declaration) =>
  createTextField({ input: "multiline", maxLength: MAX_MULTILINE_LENGTH, ...declaration });

export const createNameField = (declaration) =>
  createTextField({ input: "name", maxLength: MAX_NAME_LENGTH, ...declaration });

export const createPhoneField = (declaration) =>
  createTextField({
    input: "phone",
    createSchema: () => createParsedTextSchema(parsePhone),
    format: formatPhone,
    ...declaration,
  });

export const createEmailField = (declaration) =>
  createTextField({
    input: "email",
    createSchema: () =>
      createTextSchema(MAX_EMAIL_LENGTH)
        .transform(normalizeEmail)
        .pipe(z.email("Enter an email address such as name@example.com")),
    ...declaration,
  });

/** Stores "YYYY-MM-DD". `isPastOnly` refuses a date after `context.currentDate`. */
export const createDateField = (declaration) =>
  createTextField({
    input: "date",
    createSchema: (context) =>
      createParsedTextSchema((text) => parseCalendarDate(text, context)).refine(
        (date) => !declaration.isPastOnly || date <= context.currentDate,
        `${declaration.label} cannot be later than today`,
      ),
    format: formatCalendarDate,
    ...declaration,
  });

const parseTime = (value, { allowsUnknown }) => {
  if (isTimeOfDay(value)) return createSuccess(value);
  const text = value.time ?? value;
  return allowsUnknown && isUnknown(text) ? createSuccess(UNKNOWN) : parseTimeOfDay(text);
};

/**
 * Stores "HH:mm". The control's value is `{ time }`, because "10:30" is ambiguous when typed and
 * unambiguous when stored.
 */
export const createTimeField = (declaration) => ({
  input: "time",
  emptyValue: null,
  createSchema: () =>
    z
      .union([z.string(), z.strictObject({ time: z.string() })])
      .transform(toTransform((value) => parseTime(value, declaration))),
  format: formatTimeOfDay,
  toInput: (value) => ({ time: formatTimeOfDay(value) ?? "" }),
  ...declaration,
});

const parseDateTime = (typed, { defaultTime }, context) => {
  if (isBlank(typed.date)) return createFailure("Enter the date too");
  const date = parseCalendarDate(typed.date, context);
  if (!date.success) return date;

  const { timeZone } = context.organisation;
  if (isBlank(typed.time)) {
    return defaultTime
      ? createSuccess(toInstant(date.data, defaultTime, timeZone))
      : createFailure("Enter the time too");
  }
  const time = parseTimeOfDay(typed.time);
  if (!time.success) return time;

  const instant = toInstant(date.data, time.data, timeZone);
  return getZonedTime(instant, timeZone) === time.data
    ? createSuccess(instant)
    : createFailure(
        `The clocks go forward that night, so ${formatTimeOfDay(time.data)} does not exist`,
      );
};

/**
 * Stores an instant, so its name ends in "At". The control's value is `{ date, time }`, typed in
 * the organisation's time zone. With `defaultTime` ("HH:mm") the time may be left blank.
 * `label` names the date input and the whole value; `timeLabel` names the time input.
 */
export const createDateTimeField = (declaration) => ({
  input: "dateTime",
  emptyValue: null,
  createSchema: (context) =>
    z
      .union([z.int(), z.strictObject({ date: z.string(), time: z.string() })])
      .transform(
        toTransform((value) =>
          typeof value === "number"
            ? createSuccess(value)
            : parseDateTime(value, declaration, context),
        ),
      )
      .pipe(z.number().min(0, INSTANT_RANGE_ERROR).max(MAX_INSTANT_MS, INSTANT_RANGE_ERROR)),
  format: (instant, { organisation }) => formatZonedDateTime(instant, organisation.timeZone),
  toInput: (instant, { organisation }) =>
    isBlank(instant)
      ? { date: "", time: "" }
      : {
          date: formatCalendarDate(getZonedDate(instant, organisation.timeZone)),
          time: formatTimeOfDay(getZonedTime(instant, organisation.timeZone)),
        },
  ...declaration,
});

const createOptionList = (options) => {
  const getOptions = (context) => (typeof options === "function" ? options(context) : options);
  const findOption = (value, context) =>
    getOptions(context).find((option) => option.value === value);
  return {
    getOptions,
    getLabel: (value, context) => findOption(value, context)?.label ?? value,
    // A stored value stays valid after the organisation removes it from the list.
    createOptionSchema: (context, storedValues) =>
      z
        .string()
        .refine(
          (value) => storedValues.includes(value) || findOption(value, context),
          OPTION_ERROR,
        ),
  };
};

/** `options` is a list of `{ value, label }`, or a function of the context that returns one. */
export const createSelectField = (declaration) => {
  const { getOptions, getLabel, createOptionSchema } = createOptionList(declaration.options);
  return {
    input: "select",
    emptyValue: null,
    getOptions,
    createSchema: (context, storedValue) => createOptionSchema(context, [storedValue]),
    format: getLabel,
    toInput: (value) => value ?? null,
    ...declaration,
  };
};

/** Stores a list of distinct values, or with `separator` one string that joins them. */
export const createMultiSelectField = ({ separator, ...declaration }) => {
  const { getOptions, getLabel, createOptionSchema } = createOptionList(declaration.options);
  const toList = (value) => {
    if (isBlank(value)) return [];
    return separator && typeof value === "string" ? value.split(separator) : value;
  };
  return {
    input: "multiSelect",
    emptyValue: separator ? null : [],
    getOptions,
    createSchema: (context, storedValue) =>
      z
        .preprocess(toList, z.array(createOptionSchema(context, toList(storedValue))))
        .transform((values) => [...new Set(values)])
        .transform((values) => (separator ? values.join(separator) : values)),
    format: (value, context) =>
      toList(value)
        .map((item) => getLabel(item, context))
        .join(", "),
    toInput: toList,
    ...declaration,
  };
};

export const createSwitchField = (declaration) => ({
  input: "switch",
  emptyValue: false,
  createSchema: () => z.boolean(),
  format: (isOn) => (isOn ? "Yes" : "No"),
  toInput: Boolean,
  ...declaration,
});

const mapAddressParts = (getPart) =>
  Object.fromEntries(ADDRESS_PARTS.map((part) => [part, getPart(part)]));

const parseAddress = (typed, context) => {
  const address = mapAddressParts((part) => typed[part] || null);
  if (!address.postalCode || address.country) return createSuccess(address);
  const postalCode = parsePostalCode(address.postalCode, context);
  return postalCode.success
    ? createSuccess({ ...address, postalCode: postalCode.data })
    : postalCode;
};

/** Stores an address object; see address.js. */
export const createAddressField = (declaration) => ({
  input: "address",
  emptyValue: null,
  createSchema: (context) =>
    z
      .strictObject(mapAddressParts(() => createTextSchema(MAX_TEXT_LENGTH).nullish()))
      .transform(toTransform((typed) => parseAddress(typed, context))),
  format: formatAddress,
  toInput: (address) => mapAddressParts((part) => address?.[part] ?? ""),
  ...declaration,
});
