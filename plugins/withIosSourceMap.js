const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes iOS builds write a source map, as Android builds do by default. Hermes
 * then leaves its debug information out of the bundle, and Bugsnag can use the map.
 */
module.exports = config =>
  withXcodeProject(config, projectConfig => {
    projectConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(CONFIGURATION_BUILD_DIR)/../main.jsbundle.map"',
    );
    return projectConfig;
  });
