require('tsx/cjs');

const { DEV_FIREBASE_CONFIG, LOOPBACK_HOST, PORTS } = require('../config.ts');
const { name, slug, version, scheme, experiments } = require('../../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ['web'],
  experiments: { ...experiments, typedRoutes: false },
  extra: {
    defaultServer: {
      host: LOOPBACK_HOST,
      port: PORTS.gateway,
      useTls: false,
      firebase: DEV_FIREBASE_CONFIG,
    },
  },
};
