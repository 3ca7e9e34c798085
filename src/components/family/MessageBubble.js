import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";

/** `children` is the caption under the bubble. */
const MessageBubble = ({ message, children }) => {
  const { colors } = useTheme();
  const isOutbound = message.direction === "out";
  const bubbleStyle = isOutbound
    ? [styles.outboundBubble, { backgroundColor: colors.primary, borderColor: colors.primary }]
    : [styles.inboundBubble, { backgroundColor: colors.surface, borderColor: colors.divider }];

  return (
    <View style={[styles.message, isOutbound && styles.outboundMessage]}>
      <View style={[styles.bubble, bubbleStyle]}>
        <AppText selectable color={isOutbound ? "onPrimary" : "text"}>
          {message.body}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: spacing.xs, paddingBottom: spacing.md },
  outboundMessage: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 18,
  },
  inboundBubble: { borderBottomLeftRadius: spacing.xs },
  outboundBubble: { borderBottomRightRadius: spacing.xs },
});

export default MessageBubble;
