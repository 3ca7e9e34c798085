import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../../constants/theme";
import useColumnInset from "./useColumnInset";

/** The `contentContainerStyle` of a scrolling page. It clears the home bar and the floating action. */
const useListContentStyle = ({ hasFloatingAction = false } = {}) => {
  const paddingHorizontal = useColumnInset();
  const { bottom } = useSafeAreaInsets();
  const floatingActionSpace = hasFloatingAction ? sizes.floatingAction + spacing.lg : 0;
  const paddingBottom = bottom + spacing.lg + floatingActionSpace;

  return useMemo(
    () => ({ paddingHorizontal, paddingTop: spacing.md, paddingBottom }),
    [paddingHorizontal, paddingBottom],
  );
};

export default useListContentStyle;
