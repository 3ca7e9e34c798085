import { StyleSheet, useColorScheme } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { darkTheme, lightTheme } from "../../constants/theme";
import ToastLayoutProvider from "./ToastLayoutProvider";

// The icon font loads here too, so that the first screen does not render without its icons.
const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  MaterialDesignIcons,
};

const ThemeProviders = ({ children }) => {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  // After a font error the app still opens, in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <StatusBar style="light" />
            <ToastLayoutProvider>{children}</ToastLayoutProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default ThemeProviders;
