import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useTheme } from "../../hooks/useTheme";

/** A route whose guard is false redirects to the first one whose guard is true. */
export default function AppNavigator() {
  const { colors } = useTheme();
  const { user, earlierUserId } = useSession();
  const isDiaryOpen = user !== null && earlierUserId === undefined;

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={earlierUserId !== undefined}>
        <Stack.Screen name="earlier-diary" />
      </Stack.Protected>
      <Stack.Protected guard={isDiaryOpen && !user.onboardingDone}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={isDiaryOpen && user.onboardingDone}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={isDiaryOpen}>
        <Stack.Screen name="(stack)" />
      </Stack.Protected>
    </Stack>
  );
}
