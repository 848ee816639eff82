const resolveWorklets = require('react-native-worklets/jest/resolver');

// Gesture Handler's precompiled build has no worklets; Metro reads its source, and so must Jest.
function selectPackageEntry(manifest) {
  if (manifest.name === 'react-native-gesture-handler') {
    return { ...manifest, main: manifest['react-native'] };
  }
  return manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: selectPackageEntry });
