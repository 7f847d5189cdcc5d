/** Throws unless `apiUrl` is an HTTPS URL. Phones refuse cleartext HTTP in a release build. */
function assertProductionApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL, but is ${JSON.stringify(apiUrl)}`,
    );
  }
}

module.exports = { assertProductionApiUrl };
