import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { columnStyle, MAX_TITLE_FONT_SCALE, sizes, spacing } from "../../constants/theme";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import BrandBackground from "../common/BrandBackground";
import useAnnouncement from "../common/useAnnouncement";

/** The frame of the lock and of passcode set-up. `error` replaces `message`. */
const LockLayout = ({ avatar, title, message, error, footer, children }) => {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  useAnnouncement(error);

  return (
    <BrandBackground style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.body}>
          <View style={styles.heading}>
            <Avatar {...avatar} isOnHeader size={isShortScreen ? 44 : 72} />
            <AppText
              role="heading"
              variant="title"
              color="onHeader"
              isCentered
              numberOfLines={2}
              style={!isShortScreen && styles.spacedTitle}
            >
              {title}
            </AppText>
            <AppText
              role={error ? "alert" : undefined}
              color={error ? "onHeader" : "onHeaderSecondary"}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              weight={error ? "semibold" : "regular"}
              isCentered
            >
              {error || message}
            </AppText>
          </View>
          {children}
        </View>
        {footer}
      </ScrollView>
    </BrandBackground>
  );
};

const styles = StyleSheet.create({
  content: {
    ...columnStyle,
    maxWidth: sizes.maxAccountWidth,
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flexGrow: 1, justifyContent: "center", gap: spacing.xl },
  heading: { alignItems: "center", gap: spacing.xs },
  spacedTitle: { marginTop: spacing.sm },
});

export default LockLayout;
