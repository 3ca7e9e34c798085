import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";

/** Must be called before the first render, after which the splash screen would hide by itself. */
export const createSplashScreen = () => {
  preventAutoHideAsync();
  return { hide: () => hideAsync() };
};
