import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import { AdaptersContext } from "../../hooks/useAdapters";
import ActionButton from "../common/ActionButton";
import { useCopyText } from "./useCopyText";

jest.useFakeTimers();

const CopyButton = () => {
  const copyText = useCopyText("Text");
  return <ActionButton label="Copy" onPress={() => copyText("Heart failure")} />;
};

test("a clipboard failure is reported", async () => {
  const clipboard = { copyText: () => Promise.reject(new Error("Clipboard unavailable")) };
  await renderWithTheme(
    <AdaptersContext value={{ clipboard }}>
      <CopyButton />
    </AdaptersContext>,
  );

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Copy" })));

  expect(screen.getByText("Text not copied")).toBeOnTheScreen();
});
