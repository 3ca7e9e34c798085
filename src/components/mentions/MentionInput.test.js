import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { EMPTY_MENTION_TEXT } from "../../../domain/mentions";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import TextField from "../common/TextField";
import MentionInput from "./MentionInput";

jest.mock("../../hooks/useCoworkers", () => ({
  useCoworkers: () => [
    { id: "luis", displayName: "Luis Ortega", role: "staff" },
    { id: "priya", displayName: "Priya Raman", role: "staff" },
  ],
}));

const NoteField = () => {
  const [value, setValue] = useState(EMPTY_MENTION_TEXT);
  return (
    <MentionInput value={value} onChange={setValue} onPick={jest.fn()}>
      {({ inputProps, picker, summary }) => (
        <>
          <TextField label="Note" hint={summary} {...inputProps} />
          {picker}
        </>
      )}
    </MentionInput>
  );
};

const typeText = (text) => fireEvent.changeText(screen.getByLabelText("Note"), text);
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const countOptions = () => screen.queryAllByRole("button", { name: /^Mention / }).length;

beforeEach(() => renderWithTheme(<NoteField />));

test.each([
  ["@", 2],
  ["Ask @pri", 1],
  ["name@example.com", 0],
])("typing %j offers %i coworkers", (text, expectedCount) => {
  typeText(text);

  expect(countOptions()).toBe(expectedCount);
});

test("a pick closes the picker and names who is mentioned", () => {
  typeText("Ask @pri");
  pressButton(/^Mention Priya Raman/);

  expect(countOptions()).toBe(0);
  expect(screen.getByText("Mentions Priya Raman")).toBeOnTheScreen();
});

test("a closed picker stays closed until the next @", () => {
  typeText("@");
  pressButton("Close the staff picker");

  typeText("@l");
  expect(countOptions()).toBe(0);
  typeText("@l @");
  expect(countOptions()).toBe(2);
});
