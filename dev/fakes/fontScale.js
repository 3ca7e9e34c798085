import { Dimensions } from "react-native";

/** Stands in for the phone's text size in `useWindowDimensions`; a browser always reports 1. */
export function createFakeFontScale() {
  let fontScale = 1;
  // Registered before any component's listener, so that each of those receives the value.
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });
  return {
    set(value) {
      fontScale = value;
      globalThis.visualViewport.dispatchEvent(new Event("resize"));
    },
  };
}
