import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import { useSession } from "../../contexts/SessionContext";
import { useTheme } from "../../hooks/useTheme";
import AppStack from "./AppStack";

/** A route whose guard is false redirects to the first one whose guard is true. */
export default function AppNavigator() {
  const { colors, isDark } = useTheme();
  const { user, earlierUserId } = useSession();
  const isDiaryOpen = user !== null && earlierUserId === undefined;
  // Every navigator shows this background around a sliding screen and behind the keyboard.
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={navigationTheme}>
      <AppStack>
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
      </AppStack>
    </ThemeProvider>
  );
}
