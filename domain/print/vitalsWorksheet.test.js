import { renderVitalsWorksheet } from "./vitalsWorksheet.js";

const renderWorksheet = ({ country = "US", vitals = {}, demographics = {} }) =>
  renderVitalsWorksheet({
    caseSummary: { caseNumber: "2027-0012" },
    vitals,
    demographics,
    context: { country, organisation: { name: "Alder Creek", timeZone: "America/Toronto" } },
    printedBy: "Dana Whitlock",
    printedAt: 0,
  });

test.each([
  ["US", { govIdNumber: "536904399" }, "•••-••-4399", "536"],
  ["CA", { govIdNumber: "130692544" }, "••• ••• 544", "692"],
  ["CA", { idType: "Passport", idNumber: "GAGT38540312" }, "••••••••0312", "GAGT"],
])("in %s, %j is masked", (country, vitals, maskedText, hiddenText) => {
  const page = renderWorksheet({ country, vitals });
  expect(page).toContain(maskedText);
  expect(page).not.toContain(hiddenText);
});

test("typed markup stays text", () => {
  const page = renderWorksheet({ demographics: { occupation: "<b>Welder</b>" } });
  expect(page).toContain("&lt;b&gt;Welder&lt;/b&gt;");
});

test("the cause of death is left out", () => {
  expect(renderWorksheet({ vitals: { causeOfDeath: "Overdose" } })).not.toContain("Overdose");
});

test("the age follows the date of death", () => {
  expect(renderWorksheet({ vitals: { dob: "1954-06-02", dod: "2027-01-06" } })).toContain(
    "Aged 72",
  );
});

test("a Canadian worksheet has no US-only item", () => {
  expect(renderWorksheet({ country: "CA" })).not.toMatch(/SSN|County|Hispanic|armed|city limits/);
});
