import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "../../constants/theme";

/** The factor by which the user's text size enlarges text that is limited to `maxFontScale`. */
const useFontScale = (maxFontScale = MAX_FONT_SCALE) =>
  Math.min(useWindowDimensions().fontScale, maxFontScale);

export default useFontScale;
