import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import TextField from "./TextField";

test("a password is masked until it is revealed", async () => {
  await renderWithTheme(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  fireEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("an error replaces the hint", async () => {
  await renderWithTheme(<TextField label="ID number" hint="As printed" error="Required" />);

  expect(screen.getByRole("alert")).toHaveTextContent("Required");
  expect(screen.queryByText("As printed")).toBeNull();
});

test("an error is announced with the field's label", async () => {
  await renderWithTheme(<TextField label="Last name" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Last name: Required");
});
