import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useIsLocked } from "../../hooks/useIsLocked";

/** Has the screen reader speak each new non-empty `message`. Under the lock it waits for unlock. */
const useAnnouncement = (message) => {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
};

export default useAnnouncement;
