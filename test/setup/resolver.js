const resolveForWorklets = require('react-native-worklets/jest/resolver');

/** Prefers a package's `react-native` entry, as Metro does for phones. */
module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    packageFilter: manifest =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
