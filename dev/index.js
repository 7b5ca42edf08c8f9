import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { Platform } from "react-native";
import DevApp from "./DevApp";

if (Platform.OS === "web" && window.opener && window.location.pathname === "/sign-in") {
  // The sign-in popup renders nothing, because only one tab can open SQLite.
  maybeCompleteAuthSession();
} else {
  registerRootComponent(DevApp);
}
