import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../../domain/joinDetails";
import { spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const DELIVERY_STATES = {
  queued: { label: "Queued", icon: "clock-outline", color: "textSecondary" },
  sent: { label: "Sent", icon: "check", color: "textSecondary" },
  failed: { label: "Not delivered", icon: "alert-circle-outline", color: "error" },
  rejected: { label: "Not accepted", icon: "alert-circle-outline", color: "error" },
};

const getDeliveryState = ({ direction, state, syncState }) => {
  if (direction === "in") return null;
  return DELIVERY_STATES[syncState === "failed" ? "rejected" : state];
};

const MessageCaption = ({ message, senderName, time, action }) => {
  const deliveryState = getDeliveryState(message);
  const isOutbound = message.direction === "out";
  const color = deliveryState?.color ?? "textSecondary";
  return (
    <View style={[styles.row, isOutbound && styles.outboundRow]}>
      <View style={styles.status}>
        <AppText
          variant="caption"
          color={color}
          style={[styles.text, isOutbound && styles.outboundText]}
        >
          {joinDetails([senderName, time, deliveryState?.label])}
        </AppText>
        {deliveryState && <Icon name={deliveryState.icon} size={15} color={color} />}
      </View>
      {action && <ActionButton variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  outboundRow: { justifyContent: "flex-end" },
  status: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
  outboundText: { textAlign: "right" },
  // The touch target is taller than the caption.
  action: { marginVertical: -spacing.md, paddingHorizontal: spacing.xs },
});

export default MessageCaption;
