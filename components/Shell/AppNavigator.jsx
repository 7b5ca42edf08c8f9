import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useTheme } from "../../hooks/useTheme";

/** `user` is null while signed out. A route whose guard is false redirects to the first open one. */
export default function AppNavigator({ user }) {
  const { colors } = useTheme();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={user?.onboardingDone === false}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.onboardingDone === true}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={user !== null}>
        <Stack.Screen name="(stack)" />
      </Stack.Protected>
    </Stack>
  );
}
