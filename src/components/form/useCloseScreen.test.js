import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act } from "@testing-library/react-native";
import { useEffect } from "react";

import { renderWithTheme } from "../../../tests/support/renderWithTheme";
import { useCloseScreen } from "./useCloseScreen";

const Stack = createStackNavigator();
const INITIAL_STATE = { routes: [{ name: "List" }, { name: "Case" }, { name: "Form" }] };

const BlankScreen = () => null;

const FormScreen = ({ onMount }) => {
  const closeScreen = useCloseScreen();
  useEffect(() => onMount(closeScreen), [onMount, closeScreen]);
  return null;
};

test("a save that ends after the user has left closes no other screen", async () => {
  const navigationRef = createNavigationContainerRef();
  const onMount = jest.fn();
  await renderWithTheme(
    <NavigationContainer ref={navigationRef} initialState={INITIAL_STATE}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
        <Stack.Screen name="List" component={BlankScreen} />
        <Stack.Screen name="Case" component={BlankScreen} />
        <Stack.Screen name="Form">{() => <FormScreen onMount={onMount} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const [closeScreen] = onMount.mock.lastCall;
  await act(async () => navigationRef.goBack());

  await act(async () => closeScreen());

  expect(navigationRef.getCurrentRoute().name).toBe("Case");
});
