import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 740;

export const useIsShortScreen = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
