const { withXcodeProject } = require('expo/config-plugins');

/** Has an iOS release build write ios/main.jsbundle.map, for Bugsnag. Android writes one unasked. */
module.exports = function withSourceMap(config) {
  return withXcodeProject(config, (edited) => {
    const file = '"$(PROJECT_DIR)/main.jsbundle.map"';
    edited.modResults.addBuildProperty('SOURCEMAP_FILE', file, 'Release');
    return edited;
  });
};
