import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns `openCase(caseId, tab?)`. It goes back to the case if that is already in the stack. */
export const useOpenCase = () => {
  const navigation = useNavigation();
  return useCallback(
    (caseId, tab = "overview") =>
      navigation.navigate("Case", { caseId, screen: tab }, { pop: true }),
    [navigation],
  );
};
