import { StyleSheet } from "react-native";

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from "../../constants/theme";
import AlertBanner from "../common/AlertBanner";
import useColumnInset from "../common/useColumnInset";

/** A slim, full-width banner under the case's tab bar. Takes the props of AlertBanner. */
const NoticeStrip = (props) => {
  const paddingHorizontal = useColumnInset();
  return (
    <AlertBanner
      maxFontScale={MAX_COMPACT_FONT_SCALE}
      style={[styles.strip, { paddingHorizontal }]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    marginBottom: 1,
    borderRadius: 0,
    paddingVertical: spacing.sm,
  },
});

export default NoticeStrip;
