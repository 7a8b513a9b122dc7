const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  loadBuildVariables,
  validateReleaseVariables,
} = require('./scripts/buildVariables');

const DEV_DIRECTORY = path.join(__dirname, 'dev', path.sep);

const defaultConfig = getDefaultConfig(__dirname);
const buildVariables = loadBuildVariables();

function matchDirectory(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
}

function validateRelease(entryFile) {
  if (path.resolve(entryFile).startsWith(DEV_DIRECTORY)) {
    throw new Error(`Cannot build a release from the entry file ${entryFile}`);
  }
  validateReleaseVariables(buildVariables);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the variables, so a changed value has to miss the cache.
  cacheVersion: JSON.stringify(buildVariables),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...['build', 'server'].map(matchDirectory),
    ].flat(),
  },
  transformer: {
    // Metro calls this once for each bundle, whatever its cache holds.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        entryFiles.forEach(validateRelease);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
