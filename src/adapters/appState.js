import { AppState } from "react-native";

// iOS also defines "unknown" and "extension".
const REPORTED_STATES = ["active", "inactive", "background"];

export const createAppState = () => ({
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (REPORTED_STATES.includes(state)) listener(state);
    });
    return () => subscription.remove();
  },
});
