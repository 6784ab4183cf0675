/** Adds the server's address, `API_BASE_URL`, to app.json. Only a development build can do without it. */
module.exports = ({ config }) => {
  const apiBaseUrl = process.env.API_BASE_URL;
  if (apiBaseUrl && !apiBaseUrl.startsWith('https://')) {
    throw new Error(`API_BASE_URL must start with https://, but is "${apiBaseUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl: apiBaseUrl?.replace(/\/+$/, '') } };
};
