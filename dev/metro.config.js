const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

// Expo's dev server calls Promise.withResolvers at every reload, and Node 20 does not have it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
