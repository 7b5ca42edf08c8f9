module.exports = function addApiAddress({ config }) {
  const apiBaseUrl = process.env.STAMPLET_API_URL;
  if (!apiBaseUrl?.startsWith("https://")) {
    throw new Error(`STAMPLET_API_URL must be the server's https:// address, got ${apiBaseUrl}`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl: apiBaseUrl.replace(/\/+$/, "") } };
};
