import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button while mounted. The component that mounted last handles it first. */
const useBackButton = (onBack) => {
  // Subscribing again for each new callback would move this handler to the top of the stack.
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, []);
};

export default useBackButton;
