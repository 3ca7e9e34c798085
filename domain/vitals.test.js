import { createVitalsSchema, vitalsRecord } from "./vitals.js";

const US = { country: "US", currentDate: "2027-01-10" };
const CA = { country: "CA", currentDate: "2027-01-10" };

const parseVitals = (values, context = US) =>
  createVitalsSchema(context).safeParse({ lastName: "Greene", ...values });
const getMessages = (result) =>
  result.error.issues.map(({ path, message }) => `${path}: ${message}`);

describe("createVitalsSchema", () => {
  test("only the last name is required", () => {
    expect(getMessages(parseVitals({ lastName: " " }))).toEqual([
      "lastName: Last name is required",
    ]);
  });

  test("a last name of invisible characters is blank", () => {
    expect(getMessages(parseVitals({ lastName: "\u200b" }))).toEqual([
      "lastName: Last name is required",
    ]);
  });

  test.each(["O’Neill", "Bélanger", "de la Cruz-Ng", "李", "<b>", "=1+1", "%"])(
    "%s is stored as typed, trimmed",
    (name) => {
      expect(parseVitals({ lastName: ` ${name} ` }).data.lastName).toBe(name);
    },
  );

  test("a blank or absent field becomes null", () => {
    expect(parseVitals({ middleName: " ", govIdNumber: "" }).data).toMatchObject({
      middleName: null,
      govIdNumber: null,
      dod: null,
    });
  });

  test.each(["536-90-4399", "536 90 4399"])("SSN %s is stored as digits", (govIdNumber) => {
    expect(parseVitals({ govIdNumber }).data.govIdNumber).toBe("536904399");
  });

  test.each([
    "000-90-4399",
    "666-90-4399",
    "900-90-4399",
    "999-99-9999",
    "536-00-4399",
    "536-90-0000",
    "536-90-439",
  ])("SSN %s is refused", (govIdNumber) => {
    expect(getMessages(parseVitals({ govIdNumber }))).toEqual([
      expect.stringContaining("leave it blank if unknown"),
    ]);
  });

  test.each([
    ["130 692 544", "130692544"],
    ["900-000-001", "900000001"],
  ])("SIN %s is stored as %s", (govIdNumber, expected) => {
    expect(parseVitals({ govIdNumber }, CA).data.govIdNumber).toBe(expected);
  });

  test.each(["130 692 545", "000 000 000"])("SIN %s is refused", (govIdNumber) => {
    expect(getMessages(parseVitals({ govIdNumber }, CA))).toEqual([
      expect.stringContaining("not a valid SIN"),
    ]);
  });

  test("an ID number is stored in capitals without separators", () => {
    expect(parseVitals({ idNumber: "a1234-56789-10115" }, CA).data.idNumber).toBe(
      "A12345678910115",
    );
  });

  test.each(["A".repeat(31), "A#1", "-"])("ID number %s is refused", (idNumber) => {
    expect(getMessages(parseVitals({ idNumber }, CA))).toEqual([
      "idNumber: Use 1 to 30 letters and digits",
    ]);
  });

  test("an ID type requires a number", () => {
    expect(getMessages(parseVitals({ idType: "Passport" }, CA))).toEqual([
      "idNumber: Required with an ID type",
    ]);
  });

  test("a US organisation refuses ID fields", () => {
    expect(parseVitals({ idType: "Passport", idNumber: "A1" }).success).toBe(false);
  });

  test("birth and death can both be today", () => {
    expect(parseVitals({ dob: "2027-01-10", dod: "2027-01-10" }).success).toBe(true);
  });

  test("a death after today is refused", () => {
    expect(getMessages(parseVitals({ dod: "2027-01-11" }))).toEqual([
      "dod: Date of death cannot be later than today",
    ]);
  });

  test("the date of birth may be unknown, the date of death may not", () => {
    expect(parseVitals({ dob: "unknown", dod: "2027-01-08" }).data.dob).toBe("Unknown");
    expect(parseVitals({ dod: "unknown" }).success).toBe(false);
  });

  test("the output is unchanged by a second parse", () => {
    const { data } = parseVitals(
      {
        dob: "12 Mar 1941",
        timeOfDeath: "10:30 am",
        govIdNumber: "130 692 544",
        deathAddress: { postalCode: "k1a0b1" },
      },
      CA,
    );
    expect(createVitalsSchema(CA).parse(data)).toEqual(data);
  });
});

describe("vitalsRecord", () => {
  test.each([
    ["dod", { dod: "1940-01-01" }, { dob: "1941-03-12" }],
    ["dob", { dob: "1941-03-12" }, { dod: "1940-01-01" }],
  ])(
    "a change of %s that puts death before the stored birth, or the reverse, names both dates",
    (field, changes, stored) => {
      expect(vitalsRecord.parseChanges(changes, stored, US).issues).toEqual([
        {
          field,
          message:
            "The date of death, January 1, 1940, is before the date of birth, March 12, 1941",
        },
      ]);
    },
  );

  test("an invalid ID number gets one message", () => {
    expect(
      vitalsRecord.parseChanges({ idType: "Passport", idNumber: "#" }, {}, CA).issues,
    ).toHaveLength(1);
  });

  test.each([
    ["middleName", ["firstName", "middleName", "lastName", "suffix"]],
    ["idType", ["idType", "idNumber"]],
    ["dob", ["dob"]],
  ])("%s conflicts as %j", (name, expected) => {
    expect(vitalsRecord.getFieldGroup(name)).toEqual(expected);
  });

  test.each([
    ["govIdNumber", "536904399", US, "•••-••-4399"],
    ["govIdNumber", "130692544", CA, "••• ••• 544"],
    ["govIdNumber", "Unknown", US, "Unknown"],
    ["idNumber", "AB123456", CA, "••••3456"],
    ["idNumber", "A123", CA, "••••"],
  ])("%s %s is masked", (name, value, context, expected) => {
    expect(vitalsRecord.formatValue(name, value, context)).toBe(expected);
  });
});
