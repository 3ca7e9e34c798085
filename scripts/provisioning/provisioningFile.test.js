import { readFileSync } from "node:fs";
import { parseProvisioningFile, validateProvisioningData } from "./provisioningFile.js";

const exampleBytes = readFileSync("scripts/organisation.example.json");

function createData({ organisation, user }) {
  const example = JSON.parse(exampleBytes);
  return {
    organisation: { ...example.organisation, ...organisation },
    users: [example.users[0], { ...example.users[1], ...user }],
  };
}

test("reads the example file", () => {
  expect(parseProvisioningFile(exampleBytes).users[0].displayName).toBe("Renée Hill");
});

test("reads a file that starts with a byte order mark", () => {
  const bytes = Buffer.from(`\uFEFF${exampleBytes}`);

  expect(parseProvisioningFile(bytes)).toEqual(parseProvisioningFile(exampleBytes));
});

test.each([
  ["in another encoding", Buffer.from(exampleBytes.toString(), "latin1")],
  ["with a syntax error", Buffer.from("{,}")],
])("refuses a file %s", (_, bytes) => {
  expect(() => parseProvisioningFile(bytes)).toThrow("The file is not JSON in UTF-8");
});

test("trims an email address and lowers its case", () => {
  const data = createData({ user: { email: " Name@Example.COM " } });

  expect(validateProvisioningData(data).users[1].email).toBe("name@example.com");
});

test.each([
  [{ organisation: { name: undefined } }, "organisation.name: is required"],
  [{ organisation: { name: "  " } }, "organisation.name: must not be blank"],
  [{ organisation: { id: "a/b" } }, "organisation.id: must be 1 to 64 letters"],
  [{ organisation: { country: "UK" } }, "organisation.country: Invalid option"],
  [{ organisation: { timeZone: "Eastern" } }, "organisation.timeZone: must be an IANA time zone"],
  [{ organisation: { syncEpoch: 2 } }, 'organisation: Unrecognized key: "syncEpoch"'],
  [
    { organisation: { ancestryOptions: ["Irish", "Irish "] } },
    'organisation.ancestryOptions[1]: "Irish" is listed twice',
  ],
  [
    { organisation: { crematoryLocations: ["Annex"] } },
    'organisation.crematoryLocations[0]: "Annex" is not in locations',
  ],
  [
    { organisation: { caseTypes: [{ id: "burial", name: "Burial" }] } },
    'organisation.taskTemplates[0].caseTypeIds[1]: "cremation" is not in caseTypes',
  ],
  [
    { organisation: { locations: ["Crematory", "a".repeat(201)] } },
    "organisation.locations[1]: must have at most 200 characters",
  ],
  [
    {
      organisation: {
        taskTemplates: [
          { id: "a", caseTypeIds: ["burial"], title: "File", dueDaysAfterDeath: 3651 },
        ],
      },
    },
    "organisation.taskTemplates[0].dueDaysAfterDeath: Too big",
  ],
  [{ user: { role: "owner" } }, "users[1].role: Invalid option"],
  [{ user: { email: "tom" } }, "users[1].email: must be an email address"],
  [
    { user: { email: "Director@example.com" } },
    'users[1].email: "director@example.com" is listed twice',
  ],
  [{ user: { password: "short" } }, "users[1].password: must have at least 8 characters"],
])("names the invalid field in %j", (overrides, expectedMessage) => {
  expect(() => validateProvisioningData(createData(overrides))).toThrow(expectedMessage);
});
