require('tsx/cjs');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { addPrintEndpoint } = require('./server/printEndpoint');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('bin', 'wasm');
config.server.enhanceMiddleware = addPrintEndpoint;

module.exports = config;
