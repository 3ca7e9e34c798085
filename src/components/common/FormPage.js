import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../../constants/theme";
import StickyFooter from "./StickyFooter";
import useListContentStyle from "./useListContentStyle";

// Keeps the hint or error under the focused input visible.
const FIELD_CLEARANCE = 40;

const FormPage = ({ footer, contentStyle, ...scrollProps }) => {
  const pageStyle = useListContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, pageStyle, contentStyle]}
        {...scrollProps}
      />
      {footer && (
        <StickyFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </StickyFooter>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});

export default FormPage;
