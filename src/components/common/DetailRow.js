import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";
import ListRow from "./ListRow";

const DetailRow = ({
  icon,
  iconColor = "primary",
  label,
  value,
  blankText = "Not recorded",
  onPress,
  trailing,
  style,
}) => {
  const isBlank = (value ?? "") === "";
  return (
    <ListRow onPress={onPress} trailing={trailing} style={style}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        {isBlank ? (
          <AppText color="textSecondary">{blankText}</AppText>
        ) : (
          <AppText weight="medium">{value}</AppText>
        )}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" size={20} />}
    </ListRow>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });

export default DetailRow;
