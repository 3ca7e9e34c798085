import { useNavigation } from "@react-navigation/native";

/**
 * Returns `closeScreen()`, to call after a save. The user may have left during the save, and
 * `goBack` would then close whichever screen is on top.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
};
