const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes iOS release builds write ios/main.jsbundle.map. Hermes then moves its debug information
 * from the shipped bytecode to the source map, as it does on Android by default.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    const sourceMapPath = '"$(PROJECT_DIR)/main.jsbundle.map"';
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return projectConfig;
  });
};
