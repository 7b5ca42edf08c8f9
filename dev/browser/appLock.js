/** A confirmation prompt stands in for Face ID. */
export const biometrics = {
  getMethod: async () => "faceId",
  authenticate: async (promptMessage) => window.confirm(promptMessage)
};

/** A browser has no app switcher. */
export const appSwitcher = { setPreviewHidden: async () => {} };
