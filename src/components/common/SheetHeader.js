import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import IconAction from "./IconAction";

const SheetHeader = ({ title, onClose }) => {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
      {Boolean(title) && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconAction icon="close" label="Close" onPress={onClose} style={styles.close} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grabber: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    marginBottom: 14,
    borderRadius: radius.full,
    opacity: 0.5,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: sizes.sheetPadding,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, fontSize: 21, lineHeight: 28 },
  close: { marginVertical: -spacing.sm },
});

export default SheetHeader;
