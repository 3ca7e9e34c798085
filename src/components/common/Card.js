import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radius, spacing } from "../../constants/theme";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import RowDivider from "./RowDivider";
import Touchable from "./Touchable";

const DividedRows = ({ children }) =>
  Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <RowDivider />}
      {row}
    </Fragment>
  ));

/** With `hasRows` the children reach the card's edges and get dividers; otherwise they are padded. */
const Card = ({ title, action, trailing, hasRows = false, onPress, label, style, children }) => {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      aria-label={label}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        style,
      ]}
    >
      {Boolean(title) && (
        <View style={styles.header}>
          <AppText role="heading" variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {trailing}
          {action && <ActionButton variant="text" isCompact style={styles.action} {...action} />}
        </View>
      )}
      {hasRows ? (
        <DividedRows>{children}</DividedRows>
      ) : (
        <View style={[styles.content, Boolean(title) && styles.contentUnderTitle]}>{children}</View>
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: "hidden" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  action: { margin: -spacing.md, marginLeft: 0 },
  content: { gap: spacing.md, padding: spacing.lg },
  contentUnderTitle: { paddingTop: spacing.sm },
});

export default Card;
