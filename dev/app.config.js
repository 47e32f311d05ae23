const { name, slug, scheme, version, orientation, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  experiments,
  platforms: ['ios', 'android', 'web'],
};
