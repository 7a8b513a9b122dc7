const os = require('node:os');
const path = require('node:path');

const BUILD_CONFIG_FILE = path.join(__dirname, 'src/config/buildConfig.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      test: fileName => fileName === BUILD_CONFIG_FILE,
      // Inlines process.env values. metro.config.js has loaded .env already; a
      // file that the plugin read itself would bypass validation and the cache key.
      plugins: [['module:react-native-dotenv', { path: os.devNull }]],
    },
  ],
};
