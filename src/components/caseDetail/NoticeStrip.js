import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../constants/theme";
import AlertBanner from "../common/AlertBanner";

/** A slim, full-width banner under the case's tab bar. Takes the props of AlertBanner. */
const NoticeStrip = (props) => <AlertBanner style={styles.strip} {...props} />;

const styles = StyleSheet.create({
  strip: { minHeight: sizes.touchTarget, borderRadius: 0, paddingVertical: spacing.sm },
});

export default NoticeStrip;
