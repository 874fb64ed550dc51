const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, which a free Apple team cannot sign, and
 * Rung's notifications are all local. Plugins take effect from last to first, so list this before it.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, changed => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
};
