import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { sizes, spacing } from "../../constants/theme";
import FieldFrame from "./FieldFrame";
import IconAction from "./IconAction";
import StickyFooter from "./StickyFooter";

/** `children` is the input; `accessory` is shown above it. */
const ComposerBar = ({
  onSend,
  sendLabel = "Send",
  isSendDisabled = false,
  accessory,
  error,
  onLayout,
  children,
}) => {
  const { colors } = useTheme();
  return (
    <StickyFooter onLayout={onLayout}>
      {accessory}
      <FieldFrame error={error}>
        <View style={styles.row}>
          <View
            style={[
              styles.inputFrame,
              {
                backgroundColor: colors.background,
                borderColor: error ? colors.error : colors.divider,
              },
            ]}
          >
            {children}
          </View>
          <IconAction
            variant="primary"
            icon="send"
            iconSize={20}
            label={sendLabel}
            isDisabled={isSendDisabled}
            onPress={() => onSend()}
          />
        </View>
      </FieldFrame>
    </StickyFooter>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  inputFrame: {
    flex: 1,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
  },
});

export default ComposerBar;
