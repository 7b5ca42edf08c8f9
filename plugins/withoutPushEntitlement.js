const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always adds the push entitlement, but reminders are local. List this plugin
 * before expo-notifications: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
