import { useWindowDimensions } from "react-native";

const SMALL_PHONE_WIDTH = 350;

/** True when the window is under `minWidth` points wide, relative to the user's text size. */
export const useIsNarrow = (minWidth = SMALL_PHONE_WIDTH) => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
};
