const { getDefaultConfig } = require('expo/metro-config');

/**
 * The Metro configuration of both the production and the dev entry.
 *
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('txt');
  // React Native's own defaults. Modules load on first use, and the bytecode is 0.2 MB smaller.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
