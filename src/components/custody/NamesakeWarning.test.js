import { screen } from "@testing-library/react-native";

import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import NamesakeWarning from "./NamesakeWarning";

const createGroup = (lastName) => ["Walter", "Doris"].map((firstName) => ({ firstName, lastName }));

test("one shared last name is given with the full names", async () => {
  await renderWithTheme(<NamesakeWarning groups={[createGroup("Greene")]} />);

  expect(screen.getByText(/^Walter Greene and Doris Greene\./)).toBeOnTheScreen();
});

test("several shared last names are listed in one warning", async () => {
  await renderWithTheme(<NamesakeWarning groups={["Greene", "Ng"].map(createGroup)} />);

  expect(screen.getByText("2 last names are shared")).toBeOnTheScreen();
  expect(screen.getByText(/^Greene, Ng\./)).toBeOnTheScreen();
});
