const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * Loads the bottom sheet from its `react-native` entry, as Metro does. The
 * worklets of its CommonJS build capture the whole react-native module.
 */
function selectEntryPoint(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: selectEntryPoint });
