import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import DialogPickerField from "./DialogPickerField";
import WheelPickerField from "./WheelPickerField";

const OPTIONS = [
  { value: "open", label: "Open" },
  { value: "done", label: "Done" },
];

const renderField = async (Field, value) => {
  const onChange = jest.fn();
  await renderWithTheme(
    <Field label="Status" options={OPTIONS} value={value} onChange={onChange} />,
  );
  return onChange;
};

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const pickValue = (value) => fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", value);

test("the wheel reports its value on Done", async () => {
  const onChange = await renderField(WheelPickerField, "open");

  pressButton("Status");
  pickValue("done");
  pressButton("Done");

  expect(onChange.mock.calls).toEqual([["done"]]);
});

test("an unturned wheel reports the first option, which it displays", async () => {
  const onChange = await renderField(WheelPickerField, null);

  pressButton("Status");
  pressButton("Done");

  expect(onChange).toHaveBeenCalledWith("open");
});

test("closing the wheel discards its value", async () => {
  const onChange = await renderField(WheelPickerField, "open");

  pressButton("Status");
  pickValue("done");
  pressButton("Close");

  expect(onChange).not.toHaveBeenCalled();
});

test("the dialog reports a choice at once", async () => {
  const onChange = await renderField(DialogPickerField, "open");

  pickValue("done");

  expect(onChange).toHaveBeenCalledWith("done");
});
