const phoneConfig = require('frontend/app.config');

module.exports = { ...phoneConfig, platforms: [...phoneConfig.platforms, 'web'] };
