import { Redirect } from "expo-router";
import { useSession } from "../contexts/SessionContext";
import { getHomePath } from "../utils/navigation";

/** Renders when the sign-in redirect launches the app, so that no request awaits its code. */
export default function SignInRedirectScreen() {
  return <Redirect href={getHomePath(useSession())} />;
}
