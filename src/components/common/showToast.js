import Toast from "react-native-toast-message";

const VISIBILITY_MS = 4000;
const EXTENDED_VISIBILITY_MS = 8000;

/** Replaces the current toast. `action` is `{ label, onPress }`. */
export const showToast = ({ tone = "neutral", title, message, action }) =>
  Toast.show({
    type: "notice",
    visibilityTime: action || tone === "error" ? EXTENDED_VISIBILITY_MS : VISIBILITY_MS,
    props: { tone, title, message, action },
  });
