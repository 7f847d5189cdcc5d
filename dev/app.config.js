const { expo } = require('../app.config');

module.exports = {
  expo: {
    ...expo,
    platforms: [...expo.platforms, 'web'],
    icon: '../assets/icon.png',
    android: { package: expo.android.package },
    plugins: [],
  },
};
