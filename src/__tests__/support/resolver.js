const resolveWorklets = require('react-native-worklets/jest/resolver');

function selectSourceEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

// Gesture Handler's precompiled build has no worklets; Metro reads its source, and so must Jest.
module.exports = (request, options) => {
  const isGestureHandler = request.startsWith('react-native-gesture-handler');
  const packageFilter = isGestureHandler ? selectSourceEntry : options.packageFilter;
  return resolveWorklets(request, { ...options, packageFilter });
};
