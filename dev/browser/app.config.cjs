require('tsx/cjs');

const { LOOPBACK_HOST } = require('../config.ts');
const { createAppConfig } = require('../createAppConfig.ts');

module.exports = createAppConfig(LOOPBACK_HOST, ['web']);
