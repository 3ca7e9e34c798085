import { screen } from "@testing-library/react-native";

import { getCaseRecordPath } from "../../../domain/paths";
import { pressButton, selectTab, typeText } from "../../support/app";
import { readServerDocument } from "../../support/mutations";

export const openCase = async (name = "Margaret O’Neill") => {
  await pressButton(new RegExp(`^${name}`));
  await screen.findByRole("button", { name: "Case actions" });
};

export const openVitalsForm = async () => {
  await selectTab("Vitals");
  await pressButton("Edit vitals");
  await screen.findByLabelText("Last name");
};

/** Saves the open form and waits for the case to be on screen again. */
export const submitRecordForm = async () => {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Case actions" });
};

export const saveVitals = async (textByLabel) => {
  await openVitalsForm();
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
  await submitRecordForm();
};

export const chooseCaseAction = async (name) => {
  await pressButton("Case actions");
  await pressButton(name);
};

export const readServerRecord = (caseId, collection) =>
  readServerDocument(getCaseRecordPath(caseId, collection));
