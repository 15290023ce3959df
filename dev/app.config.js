const { expo } = require('../app.json');

const { name, slug, scheme, version, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...expo.platforms, 'web'],
};
