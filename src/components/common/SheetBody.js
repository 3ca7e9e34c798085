import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

/** The scrolling part of a sheet. A line marks its lower edge while the content is cut off. */
const SheetBody = ({ hasFooter, children }) => {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasDivider = hasFooter && contentHeight > viewportHeight;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      style={[styles.body, { borderColor: hasDivider ? colors.divider : "transparent" }]}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ body: { borderBottomWidth: 1 } });

export default SheetBody;
