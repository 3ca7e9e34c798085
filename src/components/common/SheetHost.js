import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const SheetStackContext = createContext({ sheetIds: [], registerSheet: () => undefined });

/** Registers a modal sheet while it is mounted, and returns whether a later sheet covers it. */
export const useIsSheetCovered = (isModal) => {
  const sheetId = useId();
  const { sheetIds, registerSheet } = useContext(SheetStackContext);
  useEffect(
    () => (isModal ? registerSheet(sheetId) : undefined),
    [isModal, registerSheet, sheetId],
  );
  return sheetIds.length > 0 && sheetIds.at(-1) !== sheetId;
};

/** Calls `onClose` when the host's `dismissalKey` changes while the sheet is open. */
export const useSheetDismissal = (onClose) => {
  const { dismissalKey } = useContext(SheetStackContext);
  const [openingKey] = useState(dismissalKey);
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (dismissalKey !== openingKey) closeSheet();
  }, [dismissalKey, openingKey]);
};

/**
 * Sheets render here, above `children`, and can use the contexts that enclose this component.
 * Android has no `aria-modal`, so the host hides the covered content from screen readers.
 */
const SheetHost = ({ dismissalKey, children }) => {
  const [sheetIds, setSheetIds] = useState([]);
  const registerSheet = useCallback((sheetId) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const sheetStack = useMemo(
    () => ({ sheetIds, registerSheet, dismissalKey }),
    [sheetIds, registerSheet, dismissalKey],
  );

  return (
    <SheetStackContext value={sheetStack}>
      <Portal.Host>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default SheetHost;
