import { getCareAlerts } from "./intake.js";

test.each([
  [undefined, []],
  [{ pacemaker: "removed", embalmingPermission: "given" }, []],
  [{ pacemaker: "unknown" }, ["Pacemaker unknown"]],
  [
    { pacemaker: "yes", embalmingPermission: "refused", infectionPrecautions: "Contact" },
    ["Pacemaker", "Do not embalm", "Infection precautions"],
  ],
])("%j raises the alerts %j", (values, expected) => {
  expect(getCareAlerts(values).map(({ title }) => title)).toEqual(expected);
});
