const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

// expo-notifications adds the remote push entitlement, and expo-task-manager the 'fetch' background
// mode. The app posts only local notifications, from a 'processing' task.
function withoutUnusedIosCapabilities(config) {
  const withoutRemotePush = withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
  return withInfoPlist(withoutRemotePush, (infoConfig) => {
    const { modResults } = infoConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return infoConfig;
  });
}

module.exports = withoutUnusedIosCapabilities;
