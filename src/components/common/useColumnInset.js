import { useWindowDimensions } from "react-native";
import { sizes, spacing } from "../../constants/theme";

/** The horizontal distance from the screen edge to the content of the bounded column. */
const useColumnInset = () => {
  const { width } = useWindowDimensions();
  return Math.max(0, (width - sizes.maxColumnWidth) / 2) + spacing.lg;
};

export default useColumnInset;
