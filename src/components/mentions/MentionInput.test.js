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
    { id: "sam-1", displayName: "Sam Lee", role: "staff", email: "sam@example.com" },
    { id: "sam-2", displayName: "Sam Lee", role: "staff", email: "slee@example.com" },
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
  ["@", 4],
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

test("two coworkers with one name and role are shown with their email addresses", () => {
  typeText("@sam");

  expect(screen.getByText("sam@example.com")).toBeOnTheScreen();
  expect(screen.getByText("slee@example.com")).toBeOnTheScreen();
});

test("a closed picker stays closed until the next @", () => {
  typeText("@");
  pressButton("Close the staff picker");

  typeText("@l");
  expect(countOptions()).toBe(0);
  typeText("@l @");
  expect(countOptions()).toBe(4);
});
