const appConfig = require('@ingle/mobile/app.config.js');

const icon = '../mobile/assets/icon.png';

// This project only serves JavaScript. The native client is built from mobile/.
module.exports = {
    ...appConfig,
    platforms: [...appConfig.platforms, 'web'],
    icon,
    android: { package: appConfig.android.package },
    web: { output: 'single', favicon: icon },
    plugins: [],
};
