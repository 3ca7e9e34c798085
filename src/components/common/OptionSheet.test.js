import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import OptionSheet from "./OptionSheet";

const OPTIONS = "Chinese English French German Irish Italian Métis Polish Scottish"
  .split(" ")
  .map((label) => ({ value: label, label }));

const renderSheet = async (props) => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderWithTheme(
    <OptionSheet isOpen title="Ancestry" options={OPTIONS} {...handlers} {...props} />,
  );
  return handlers;
};

test("a single choice is reported and closes the sheet", async () => {
  const { onChange, onClose } = await renderSheet();

  fireEvent.press(screen.getByRole("radio", { name: "Irish" }));

  expect(onChange).toHaveBeenCalledWith("Irish");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ["adds an unselected option", "French", ["Irish", "French"]],
  ["removes a selected option", "Irish", []],
])("in a multiple choice a tap %s", async (_, name, expected) => {
  const { onChange } = await renderSheet({ isMultiple: true, value: ["Irish"] });

  fireEvent.press(screen.getByRole("checkbox", { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test("clearing a single choice reports null", async () => {
  const { onChange } = await renderSheet({ isClearable: true, value: "Irish" });

  fireEvent.press(screen.getByRole("button", { name: "Clear" }));

  expect(onChange).toHaveBeenCalledWith(null);
});

test("search ignores case and accents", async () => {
  await renderSheet();

  fireEvent.changeText(screen.getByLabelText("Search"), "METIS");

  expect(screen.getByRole("radio")).toHaveAccessibleName("Métis");
});

test("a search without a result says so", async () => {
  await renderSheet();

  fireEvent.changeText(screen.getByLabelText("Search"), "zzz");

  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

test("a short list has no search box", async () => {
  await renderSheet({ options: OPTIONS.slice(0, 8) });

  expect(screen.queryByLabelText("Search")).toBeNull();
});
