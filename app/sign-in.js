import { Redirect } from "expo-router";
import { useSession } from "../contexts/SessionContext";

/** Renders when the sign-in redirect launches the app, so that no request awaits its code. */
export default function SignInRedirectScreen() {
  const { user, earlierUserId } = useSession();
  if (user === null) {
    return <Redirect href="/welcome" />;
  }
  if (earlierUserId) {
    return <Redirect href="/earlier-diary" />;
  }
  return <Redirect href={user.onboardingDone ? "/" : "/signature-setup"} />;
}
