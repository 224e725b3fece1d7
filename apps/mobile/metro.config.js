const { getDefaultConfig } = require('expo/metro-config');

// The default finds the npm workspaces by itself.
module.exports = getDefaultConfig(__dirname);
