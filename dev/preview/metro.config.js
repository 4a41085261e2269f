const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, '../..')];
// Each new screenshot would otherwise trigger a refresh, whose indicator appears in the next one.
config.resolver.blockList.push(/[/\\](screenshots|test-results)[/\\].*\.(png|json)$/);

module.exports = config;
