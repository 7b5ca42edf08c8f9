import { Stack } from "expo-router";

export default function PushedScreensLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
