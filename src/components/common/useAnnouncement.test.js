import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { IsLockedContext } from "../../hooks/useIsLocked";
import useAnnouncement from "./useAnnouncement";

const Announcer = () => {
  useAnnouncement("Changed by someone else");
  return null;
};

const createTree = (isLocked) => (
  <IsLockedContext value={isLocked}>
    <Announcer />
  </IsLockedContext>
);

test("a message under the lock is announced only after the unlock", () => {
  const view = render(createTree(true));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  view.rerender(createTree(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Changed by someone else",
  );
});
