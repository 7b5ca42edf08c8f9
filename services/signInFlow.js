import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from "expo-auth-session";
import { SIGN_IN_ROUTE } from "../constants/routes";

const CLIENT_ID = "stamplet";
const BROWSER_OPTIONS = {
  // iOS: shares no cookies with Safari, so the system asks for no consent.
  preferEphemeralSession: true,
  // Android: without this, the page closes when the user switches apps to read the emailed code.
  showInRecents: true
};

export function createSignInFlow(apiBaseUrl) {
  const discovery = {
    authorizationEndpoint: `${apiBaseUrl}/auth/authorize`,
    tokenEndpoint: `${apiBaseUrl}/auth/token`
  };

  return {
    /** Resolves to { token, user }, or to null if the user closes the sign-in page. */
    async authorize() {
      const redirectUri = makeRedirectUri({ path: SIGN_IN_ROUTE });
      const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri });
      const result = await request.promptAsync(discovery, BROWSER_OPTIONS);
      if (result.type === "error") {
        throw result.error;
      }
      if (result.type !== "success") {
        return null;
      }
      const response = await exchangeCodeAsync(
        {
          clientId: CLIENT_ID,
          code: result.params.code,
          redirectUri,
          extraParams: { code_verifier: request.codeVerifier }
        },
        discovery
      );
      return { token: response.accessToken, user: response.rawResponse.user };
    }
  };
}
