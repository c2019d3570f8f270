const { colors, columnWidth, radii, typeScale } = require('./src/styles/tokens');

const each = (values, convert) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, convert(value, name)]));
const dashed = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
const { spacing } = require('tailwindcss/defaultTheme');

module.exports = {
  content: ['./App.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries(Object.entries(colors).map(([name, hex]) => [dashed(name), hex])),
    // Type is in rem and space in px, so a browser's text size acts as a phone's does.
    fontSize: each(typeScale, ({ size, line, tracking = 0 }) => [
      `${size / 16}rem`,
      { lineHeight: `${line / 16}rem`, letterSpacing: `${tracking}px` },
    ]),
    spacing: each(spacing, (value, step) => (step === 'px' ? value : `${step * 4}px`)),
    extend: {
      borderRadius: each(radii, (radius) => `${radius}px`),
      maxWidth: { column: `${columnWidth}px` },
    },
  },
};
