const productionConfig = require('../app.config');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { ...productionConfig.android, adaptiveIcon: undefined },
  // Config plugins apply only to native builds, which use the root project.
  plugins: [],
};
