import { SIGN_IN_ROUTE } from "../constants/routes";

/**
 * Android delivers the sign-in redirect to the router as well as to expo-auth-session. Returning
 * null keeps the running app on its current screen.
 */
export function redirectSystemPath({ path, initial }) {
  const [location] = path.split("?");
  return !initial && location.endsWith(`/${SIGN_IN_ROUTE}`) ? null : path;
}
