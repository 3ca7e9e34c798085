import { describeCare, getCareAlerts } from "./intake.js";

test.each([
  [undefined, []],
  [{ pacemaker: "removed", embalmingPermission: "given" }, []],
  [{ pacemaker: "unknown" }, ["Pacemaker unknown"]],
  [{ infectionPrecautions: "None." }, []],
  [{ infectionPrecautions: "N/A" }, []],
  [{ infectionPrecautions: "No contact without gloves" }, ["Infection precautions"]],
  [
    { pacemaker: "yes", embalmingPermission: "refused", infectionPrecautions: "Contact" },
    ["Pacemaker", "Do not embalm", "Infection precautions"],
  ],
])("%j raises the alerts %j", (values, expected) => {
  expect(getCareAlerts(values).map(({ title }) => title)).toEqual(expected);
});

test.each([
  [{}, "Pacemaker not recorded · No embalming permission"],
  [
    { pacemaker: "removed", embalmingPermission: "given" },
    "Pacemaker removed · Embalming permitted",
  ],
])("the care summary of %j is %s", (values, expected) => {
  expect(describeCare(values)).toBe(expected);
});
