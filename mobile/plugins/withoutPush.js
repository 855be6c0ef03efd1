const { withEntitlementsPlist } = require('expo/config-plugins');

/** A free Apple account cannot sign an app that has the push entitlement. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (edited) => {
    delete edited.modResults['aps-environment'];
    return edited;
  });
};
