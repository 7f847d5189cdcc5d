const { assertProductionApiUrl } = require('./config/apiUrl');
const { createMetroConfig } = require('./config/createMetroConfig');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production') {
  assertProductionApiUrl(apiUrl);
}

// The URL is inlined into index.ts, so a cached transform must not outlive it.
module.exports = { ...createMetroConfig(__dirname), cacheVersion: apiUrl ?? '' };
