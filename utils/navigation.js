import { router } from "expo-router";

/** Returns to the previous screen, or to Today if a link opened this one. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** Closes any pushed screens and shows the tab at `path`. */
export function navigateToTab(path) {
  if (router.canDismiss()) {
    router.dismissTo(path);
  } else {
    router.navigate(path);
  }
}
