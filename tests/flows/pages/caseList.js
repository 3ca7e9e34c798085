import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, typeText } from "../../support/app";

const CASE_LABEL_PATTERN = /^([^,]+), (.+, )?(Draft|Active|Pending|Closed)\b/;

const startsWithName = (name) => new RegExp(`^${name},`);

export const findCaseRow = (name) => screen.findByRole("button", { name: startsWithName(name) });

export const openCaseRow = async (name) => fireEvent.press(await findCaseRow(name));

// FlashList recycles its cells, so their order in the tree is not their order on screen.
const getCellIndex = (element) => element.props.index ?? getCellIndex(element.parent);

/** The accessible names of the mounted case rows, top to bottom. */
export const getCaseLabels = () =>
  screen
    .queryAllByLabelText(CASE_LABEL_PATTERN)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => props.accessibilityLabel);

export const waitForCaseNames = (expectedNames) =>
  waitFor(() =>
    expect(getCaseLabels().map((label) => label.match(CASE_LABEL_PATTERN)[1])).toEqual(
      expectedNames,
    ),
  );

export const runCaseAction = async (name, action) => {
  fireEvent(await findCaseRow(name), "longPress");
  await pressButton(action);
};

export const searchCaseList = (text) => typeText("Search name or case number", text);

export const selectSort = async (label) => {
  await pressButton("Sort and filter");
  await pressButton(new RegExp(`^${label}`), "radio");
  await pressButton("Done");
};

/** Opens New case. `entries` maps a field's label to its text. */
export const fillNewCaseForm = async (caseType, entries) => {
  await pressButton("New case");
  await pressButton(caseType, "radio");
  await fillFields(entries);
};

export const fillFields = async (entries) => {
  for (const [label, text] of Object.entries(entries)) await typeText(label, text);
};

export const submitCaseForm = () => pressButton("Create case");

export const waitForCaseDetail = () => screen.findByRole("tab", { name: "Overview" });
