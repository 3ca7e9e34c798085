import { toOptions } from "../options.js";
import { defineRecord } from "./defineRecord.js";
import {
  createAddressField,
  createDateTimeField,
  createEmailField,
  createMultiSelectField,
  createSelectField,
  createSwitchField,
  createTextField,
  createTimeField,
} from "./fields.js";

const context = {
  country: "US",
  currentDate: "2027-01-10",
  organisation: { timeZone: "America/Los_Angeles" },
};
const options = toOptions(["Chapel", "Graveside"]);
const record = defineRecord({
  sections: [
    {
      id: "main",
      fields: [
        createTextField({ name: "title", label: "Title", isRequired: true, maxLength: 10 }),
        createEmailField({ name: "email", label: "Email" }),
        createSelectField({ name: "location", label: "Location", options }),
        createMultiSelectField({ name: "list", label: "List", options }),
        createMultiSelectField({ name: "joined", label: "Joined", options, separator: "; " }),
        createSwitchField({ name: "isPrivate", label: "Private" }),
        createTimeField({ name: "time", label: "Time" }),
        createDateTimeField({ name: "serviceAt", label: "Service" }),
        createAddressField({ name: "address", label: "Address" }),
      ],
    },
    {
      id: "canada",
      fields: [createTextField({ name: "province", label: "Province", countries: ["CA"] })],
    },
  ],
});

test.each([
  ["email", " Name@Example.COM ", "name@example.com"],
  ["email", "", null],
  ["list", ["Chapel", "Chapel"], ["Chapel"]],
  ["list", null, []],
  ["joined", ["Chapel", "Graveside"], "Chapel; Graveside"],
  ["isPrivate", null, false],
  ["time", { time: "9:30 pm" }, "21:30"],
  ["serviceAt", { date: "Jan 14, 2027", time: "11 am" }, Date.parse("2027-01-14T19:00Z")],
  ["serviceAt", { date: "", time: " " }, null],
  ["address", { street: "", city: " " }, null],
  [
    "address",
    { postalCode: "972051234" },
    { street: null, city: null, region: null, postalCode: "97205-1234", country: null },
  ],
  [
    "address",
    { postalCode: "D02", country: "Ireland" },
    { street: null, city: null, region: null, postalCode: "D02", country: "Ireland" },
  ],
])("%s %j is stored as %j, also after a round trip through the form", (name, input, expected) => {
  const reopenedInput = record.getField(name).toInput(expected, context);
  for (const value of [input, expected, reopenedInput]) {
    expect(record.parseChanges({ [name]: value }, {}, context)).toEqual({
      success: true,
      data: { [name]: expected },
    });
  }
});

test.each([
  ["title", null, "Title is required"],
  ["title", "a".repeat(11), "11 characters"],
  ["title", 7, "expected string"],
  ["email", "name@", "Enter an email address"],
  ["location", "Harbour", "Choose from the list"],
  ["time", { time: "10:30" }, "10:30 AM or 10:30 PM"],
  ["serviceAt", { date: "Jan 14, 2027", time: "" }, "Enter the time"],
  ["serviceAt", { date: "March 14, 2027", time: "2:30 am" }, "does not exist"],
  ["address", { postalCode: "K1A 0B1" }, "ZIP code"],
  ["province", "Ontario", "cannot be saved"],
  ["constructor", "x", "cannot be saved"],
])("%s %j is refused with %j", (field, value, message) => {
  expect(record.parseChanges({ [field]: value }, {}, context)).toEqual({
    success: false,
    issues: [{ field, message: expect.stringContaining(message) }],
  });
});

test("a stored value that is no longer an option does not block another field", () => {
  expect(record.parseChanges({ title: "Vigil" }, { location: "Harbour" }, context).data).toEqual({
    title: "Vigil",
  });
});

test("a stored value that is no longer an option can stay in a changed list", () => {
  expect(
    record.parseChanges({ list: ["Harbour", "Chapel"] }, { list: ["Harbour"] }, context).success,
  ).toBe(true);
});

test("a section with only another country's fields is omitted", () => {
  expect(record.getSections(context).map(({ id }) => id)).toEqual(["main"]);
});
