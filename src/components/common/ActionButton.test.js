import { screen } from "@testing-library/react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import ActionButton from "./ActionButton";

test.each(["isLoading", "isDisabled"])("a button with %s is disabled", async (propName) => {
  await renderWithTheme(
    <ActionButton label="Save" onPress={jest.fn()} {...{ [propName]: true }} />,
  );

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});
