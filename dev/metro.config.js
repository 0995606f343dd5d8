// The app's Metro settings, plus SQLite's WebAssembly asset and the stand-in audio server.
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const appConfig = require('../metro.config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// Escaping the translations' non-ASCII characters would add 200 KB to the web bundle.
config.transformer.minifierConfig.output.ascii_only = false;
// expo-constants inlines the version, which Metro's cache key would otherwise omit.
config.cacheVersion = version;
config.resolver.assetExts.push('wasm');

let audioServer;

config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) => {
  if (!request.url.startsWith('/recitations/')) return metroMiddleware(request, response, next);
  audioServer ??= tsx.require('./server/audioServer.ts', __filename).createAudioServer();
  return audioServer(request, response);
};

module.exports = config;
