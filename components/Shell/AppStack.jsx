import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";

/** A stack navigator without the native header. Its screens fade under Reduce Motion. */
export default function AppStack({ children }) {
  const animation = useReducedMotion() ? "fade" : "default";
  return <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>;
}
