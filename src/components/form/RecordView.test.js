import { fireEvent, render, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import { vitalsRecord } from "../../../domain/vitals";
import { lightTheme } from "../../constants/theme";
import RecordView from "./RecordView";

const VITALS = {
  firstName: "Margaret",
  middleName: "Anne",
  lastName: "O’Neill",
  govIdNumber: "536904399",
};

const renderView = (props) =>
  render(
    <PaperProvider theme={lightTheme}>
      <RecordView record={vitalsRecord} values={VITALS} context={{ country: "US" }} {...props} />
    </PaperProvider>,
  );

test("the name is one row, and a blank reads Not recorded", () => {
  renderView({ sectionIds: ["name"] });
  expect(screen.getByText("Margaret Anne O’Neill")).toBeOnTheScreen();
  expect(screen.getAllByText("Not recorded")).toHaveLength(1);
});

test("an SSN is masked until it is tapped", () => {
  renderView();
  fireEvent.press(screen.getByText("•••-••-4399"));
  expect(screen.getByText("536-90-4399")).toBeOnTheScreen();
});

test("a section's Edit action names its first field", () => {
  const onEdit = jest.fn();
  renderView({ onEdit });
  fireEvent.press(screen.getByRole("button", { name: "Edit Dates" }));
  expect(onEdit).toHaveBeenCalledWith("dob");
});
