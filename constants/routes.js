/** The path of the redirect URI that ends sign-in. The server's allowlist names it too. */
export const SIGN_IN_ROUTE = "sign-in";
