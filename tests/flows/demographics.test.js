import { screen } from "@testing-library/react-native";

import { launchSignedIn, pressButton, selectTab } from "../support/app";
import { createTeam } from "../support/mutations";
import { openCase, submitRecordForm } from "./pages/caseDetail";

const openAncestries = async () => {
  await selectTab("Demographics");
  await pressButton("Edit demographics");
  await pressButton(/^Ancestries/);
};

test.each(["burial", "pre-need"])("a %s case keeps two chosen ancestries", async (caseType) => {
  const { director } = await createTeam();
  await director.createCase({ caseType });
  await launchSignedIn(director);
  await openCase();

  await openAncestries();
  await pressButton("Irish", "checkbox");
  await pressButton("French", "checkbox");
  await pressButton("Done");
  await submitRecordForm();
  await screen.findByText("Irish, French");
  await openAncestries();

  expect(await screen.findByRole("checkbox", { name: "Irish" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "French" })).toBeChecked();
});
