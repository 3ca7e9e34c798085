import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../support/app";
import { createTeam } from "../support/mutations";
import { createRecordEdit, launchOnOverview } from "./pages/overview";

let phone;

beforeEach(async () => {
  const { director } = await createTeam();
  const caseId = await director.createCase();
  await director.apply(
    createRecordEdit(caseId, "vitals", { govIdNumber: "536904399" }),
    createRecordEdit(caseId, "demographics", { fatherName: "Séamus O’Neill" }),
  );
  phone = await launchOnOverview(director);
  await screen.findByText("Vitals worksheet");
});

test("the worksheet is shared offline as a PDF, masked and with a signature line", async () => {
  const { jobs } = phone.adapters.printer;
  await phone.goOffline();

  await pressButton(/^Vitals worksheet/);

  await waitFor(() => expect(jobs).toHaveLength(1));
  const [{ type, fileName, html }] = jobs;
  expect(type).toBe("share");
  expect(fileName).toMatch(/^\d{4}-0001 vitals worksheet$/);
  expect(html).toContain("Séamus O’Neill");
  expect(html).toContain("•••-••-4399");
  expect(html).toContain("Informant’s signature");
});

test("a worksheet that cannot be created is reported", async () => {
  phone.adapters.printer.sharePdf = () => Promise.reject(new Error("No space left on device"));

  await pressButton(/^Vitals worksheet/);

  expect(await screen.findByText("The vitals worksheet could not be created")).toBeOnTheScreen();
});
