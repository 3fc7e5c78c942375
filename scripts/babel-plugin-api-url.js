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
        if (path.matchesPattern('process.env.HULLKEEP_API_URL')) {
          path.replaceWith(api.types.stringLiteral(readApiUrl(isRelease)));
        }
      },
    },
  };
};

function readApiUrl(isRelease) {
  const {HULLKEEP_API_URL = ''} = process.env;
  const apiUrl = HULLKEEP_API_URL.trim();
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  if (isRelease && !isHttpsUrl) {
    throw new Error(
      `A release build requires an https:// URL in HULLKEEP_API_URL, got "${apiUrl}". See docs/phones.md.`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
