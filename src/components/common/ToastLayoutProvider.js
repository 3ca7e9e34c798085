import { createContext, useContext, useEffect, useMemo, useState } from "react";

const ToastLayoutContext = createContext({
  hasOpenSheet: false,
  toastHeight: 0,
  setSheetCount: () => undefined,
  setToastHeight: () => undefined,
});

export const useToastLayout = () => useContext(ToastLayoutContext);

/**
 * Moves toasts to the top of the screen while the calling sheet is mounted, and returns the height
 * that the sheet leaves free for them. It never decreases, so that no control moves under a finger
 * when a toast times out.
 */
export const useToastClearance = () => {
  const { toastHeight, setSheetCount } = useToastLayout();
  const [clearance, setClearance] = useState(toastHeight);
  if (toastHeight > clearance) setClearance(toastHeight);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return clearance;
};

/** Shares what the toast and the sheets need in order not to overlap. */
const ToastLayoutProvider = ({ children }) => {
  const [sheetCount, setSheetCount] = useState(0);
  const [toastHeight, setToastHeight] = useState(0);
  const layout = useMemo(
    () => ({ hasOpenSheet: sheetCount > 0, toastHeight, setSheetCount, setToastHeight }),
    [sheetCount, toastHeight],
  );

  return <ToastLayoutContext value={layout}>{children}</ToastLayoutContext>;
};

export default ToastLayoutProvider;
