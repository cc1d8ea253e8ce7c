const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's AsyncStorage limit from its default of 6 MB, which a long session history exceeds. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherEntries = gradleConfig.modResults.filter((entry) => entry.key !== KEY);
    gradleConfig.modResults = [...otherEntries, { type: 'property', key: KEY, value: String(megabytes) }];
    return gradleConfig;
  });
};
