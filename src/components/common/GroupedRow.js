import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius } from "../../constants/theme";
import ListRow from "./ListRow";
import RowDivider from "./RowDivider";

/** One item of a virtualised list. Consecutive rows together draw a card. */
const GroupedRow = ({ isFirst, isLast, ...rowProps }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
      ]}
    >
      <ListRow {...rowProps} />
      {!isLast && <RowDivider />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

export default GroupedRow;
