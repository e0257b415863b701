const path = require('node:path');

const { expo } = require('../app.json');

// The dev server needs no config plugins: native projects are generated from the root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: path.join('..', expo.icon),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
  extra: { router: { sitemap: false } },
};
