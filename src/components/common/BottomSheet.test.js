import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform, Text } from "react-native";
import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import BottomSheet from "./BottomSheet";

const Page = ({ isOpen = true, onClose, hasBackdrop, children }) => (
  <>
    <Text>Case list</Text>
    <BottomSheet isOpen={isOpen} title="Sort" onClose={onClose} hasBackdrop={hasBackdrop} />
    {children}
  </>
);

afterEach(() => jest.restoreAllMocks());

test("a closed sheet renders nothing", async () => {
  await renderWithTheme(<Page isOpen={false} />);

  expect(screen.queryByText("Sort")).toBeNull();
});

test("a tap on the backdrop closes the sheet", async () => {
  const onClose = jest.fn();
  await renderWithTheme(<Page onClose={onClose} />);

  fireEvent.press(screen.getByTestId("sheet-backdrop", { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("the page is hidden from screen readers only while the sheet is open", async () => {
  await renderWithTheme(<Page />);
  expect(screen.queryByText("Case list")).toBeNull();

  await screen.rerenderAsync(<Page isOpen={false} />);

  expect(screen.getByText("Case list")).toBeOnTheScreen();
});

test("a sheet without a backdrop leaves the page accessible", async () => {
  await renderWithTheme(<Page hasBackdrop={false} />);

  expect(screen.getByText("Case list")).toBeOnTheScreen();
});

test("a second sheet hides the first from screen readers", async () => {
  await renderWithTheme(<Page />);
  await screen.rerenderAsync(
    <Page>
      <BottomSheet isOpen title="Filter" />
    </Page>,
  );

  expect(screen.getAllByRole("heading")).toEqual([screen.getByText("Filter")]);
});

test("Android's back button closes only the top sheet", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const closeFirstSheet = jest.fn();
  const closeTopSheet = jest.fn();
  await renderWithTheme(<Page onClose={closeFirstSheet} />);
  await screen.rerenderAsync(
    <Page onClose={closeFirstSheet}>
      <BottomSheet isOpen title="Filter" onClose={closeTopSheet} />
    </Page>,
  );

  // BackHandler calls listeners from last to first, until one returns true.
  act(() => void addListener.mock.calls.findLast(([, listener]) => listener()));

  expect(closeTopSheet).toHaveBeenCalledTimes(1);
  expect(closeFirstSheet).not.toHaveBeenCalled();
});
