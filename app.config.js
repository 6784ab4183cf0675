/**
 * Adds the server's address, `API_BASE_URL`, to app.json. Only a development build can do without it.
 * A release build evaluates this file in `expo export:embed`, which sets NODE_ENV to `production`.
 */
module.exports = ({ config }) => {
  const apiBaseUrl = process.env.API_BASE_URL;
  if (!apiBaseUrl && process.env.NODE_ENV === 'production') {
    throw new Error('API_BASE_URL is not set: a release build needs it in .env.local');
  }
  if (apiBaseUrl && !apiBaseUrl.startsWith('https://')) {
    throw new Error(`API_BASE_URL must start with https://, but is "${apiBaseUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl: apiBaseUrl?.replace(/\/+$/, '') } };
};
