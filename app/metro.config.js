const { getDefaultConfig } = require('expo/metro-config');
const { requireHttpsServer } = require('./phone-build/settings.ts');

const config = getDefaultConfig(__dirname);

// The address is written into the bundle, and Metro's cache would otherwise keep the last one.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

// Every phone bundle for release passes here, whichever tool or profile builds it.
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) => {
  if (!context.dev && (platform === 'ios' || platform === 'android')) requireHttpsServer(process.env);
  return (resolveRequest ?? context.resolveRequest)(context, name, platform);
};

module.exports = config;
