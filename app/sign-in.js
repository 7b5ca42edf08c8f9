import { Redirect } from "expo-router";
import { getHomePath } from "../components/Shell/navigation";
import { useSession } from "../contexts/SessionContext";

/** Renders when the sign-in redirect launches the app, so that no request awaits its code. */
export default function SignInRedirectScreen() {
  return <Redirect href={getHomePath(useSession())} />;
}
