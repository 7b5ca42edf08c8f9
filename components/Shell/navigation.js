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

/** Returns the first route that AppNavigator allows for the state of the session. */
export function getHomePath({ user, earlierUserId }) {
  if (user === null) {
    return "/welcome";
  }
  if (earlierUserId) {
    return "/earlier-diary";
  }
  return user.onboardingDone ? "/" : "/signature-setup";
}
