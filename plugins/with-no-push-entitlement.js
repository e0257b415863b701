const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always adds the push entitlement, but this app sends only local notifications.
// Mods run in reverse order, so this plugin must be listed before expo-notifications.
module.exports = function withNoPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
