import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import FormPage from "../common/FormPage";
import DraftNotice from "./DraftNotice";
import SaveButton from "./SaveButton";

// Keeps the top of the card, and its title, in view above a card's first field.
export const REVEAL_MARGIN = 44;

/** A scrolling form with Save above the keyboard. It opens at the field named `focusField`. */
const RecordFormPage = ({ form, saveLabel, focusField, children }) => {
  const { registry, isDraftLoaded } = form;
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    registry.setScrollHandler((view) =>
      view.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }),
      ),
    );
  }, [registry]);

  // Waits for the draft, whose notice moves the fields, and then for their layout.
  useEffect(() => {
    if (!focusField || !isDraftLoaded) return undefined;
    const frameId = requestAnimationFrame(() => registry.revealField(focusField));
    return () => cancelAnimationFrame(frameId);
  }, [registry, focusField, isDraftLoaded]);

  return (
    <FormPage ref={scrollRef} footer={<SaveButton form={form} label={saveLabel} />}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <DraftNotice form={form} />
        {children}
      </View>
    </FormPage>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

export default RecordFormPage;
