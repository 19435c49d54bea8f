require('tsx/cjs');

const { createAppConfig } = require('../createAppConfig.ts');

module.exports = createAppConfig(process.env.REACT_NATIVE_PACKAGER_HOSTNAME, ['android', 'ios']);
