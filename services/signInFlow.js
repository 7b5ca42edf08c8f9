import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from "expo-auth-session";

const CLIENT_ID = "stamplet";

export function createSignInFlow(apiBaseUrl) {
  const discovery = {
    authorizationEndpoint: `${apiBaseUrl}/auth/authorize`,
    tokenEndpoint: `${apiBaseUrl}/auth/token`
  };

  return {
    /** Resolves to { token, user }, or to null if the user closes the sign-in page. */
    async authorize() {
      const redirectUri = makeRedirectUri({ path: "sign-in" });
      const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri });
      const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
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
