import { screen } from "@testing-library/react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import DetailRow from "./DetailRow";

test.each([
  [undefined, "Not recorded"],
  [null, "Not recorded"],
  ["", "Not recorded"],
  [0, "0"],
])("the value %p reads %p", async (value, expected) => {
  await renderWithTheme(<DetailRow label="Age" value={value} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
