const { makeConfig } = require('@lingui/conf');

// The macros translate with core's instance, which core's own sentences use too.
const linguiConfig = makeConfig(
  { locales: [], runtimeConfigModule: { i18n: ['@private-driver/core/language', 'i18n'] } },
  { skipValidation: true },
);

module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [['@lingui/babel-plugin-lingui-macro', { linguiConfig }]],
};
