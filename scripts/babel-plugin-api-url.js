const SETTING_NAME = 'HULLKEEP_API_URL';

/**
 * Replaces `process.env.HULLKEEP_API_URL` with its value at bundle time, and
 * fails a release bundle unless that value is an HTTPS URL.
 */
module.exports = function createApiUrlPlugin(api) {
  const isRelease = api.env('production');
  return {
    name: 'api-url',
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern(`process.env.${SETTING_NAME}`)) {
          path.replaceWith(api.types.stringLiteral(readApiUrl(isRelease)));
        }
      },
    },
  };
};

function readApiUrl(isRelease) {
  const apiUrl = (process.env[SETTING_NAME] ?? '').trim();
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  if (isRelease && !isHttpsUrl) {
    throw new Error(
      `A release build requires an https:// URL in ${SETTING_NAME}, got "${apiUrl}". See docs/phones.md.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
