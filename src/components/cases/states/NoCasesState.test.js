import { render, screen } from "@testing-library/react-native";

import { SessionContext } from "../../../hooks/useSession";
import ThemeProviders from "../../common/ThemeProviders";
import NoCasesState from "./NoCasesState";

const renderBeforeFirstSync = (isOnline) => {
  const connection = { subscribe: () => () => {}, getSnapshot: () => ({ isOnline }) };
  render(
    <ThemeProviders>
      <SessionContext value={{ sync: { connection } }}>
        <NoCasesState isSynced={false} />
      </SessionContext>
    </ThemeProviders>,
  );
};

test("a skeleton shows until the first sync has answered", async () => {
  renderBeforeFirstSync(true);

  expect(await screen.findByRole("progressbar", { name: "Loading cases" })).toBeOnTheScreen();
  expect(screen.queryByText(/^No cases yet/)).toBeNull();
});

test("offline before the first sync, it says that the cases have not arrived", async () => {
  renderBeforeFirstSync(false);

  expect(await screen.findByText("Cases have not reached this phone yet")).toBeOnTheScreen();
});
