import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";

import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const SWIPE_THRESHOLD = 96;

const DonePanel = () => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors.successContainer }]}>
      <Icon name="check-circle" color="success" />
      <AppText variant="label" color="success">
        Done
      </AppText>
    </View>
  );
};

const renderDonePanel = () => <DonePanel />;

/** Swipes leftward, because rightward goes back on iOS. `onDone` resolves with whether it saved. */
const SwipeToDone = ({ onDone, style, children }) => {
  const swipeableRef = useRef(null);

  const handleOpen = async () => {
    if (!(await onDone())) swipeableRef.current?.close();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderDonePanel}
      onSwipeableWillOpen={handleOpen}
      containerStyle={style}
    >
      {children}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

export default SwipeToDone;
