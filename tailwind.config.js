const plugin = require('tailwindcss/plugin');

const {DARK_COLORS, LIGHT_COLORS} = require('./src/theme/colors');

function createCssVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => [`--color-${token}`, hex]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'media',
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(
      Object.keys(LIGHT_COLORS).map(token => [token, `var(--color-${token})`]),
    ),
    // Each weight is its own font family, because Android selects a font by file name.
    fontWeight: {},
    fontFamily: {
      regular: ['PretendardStd-Regular'],
      medium: ['PretendardStd-Medium'],
      semibold: ['PretendardStd-SemiBold'],
      bold: ['PretendardStd-Bold'],
    },
    fontSize: {
      display: ['28px', {lineHeight: '36px', letterSpacing: '-0.56px'}],
      title: ['22px', {lineHeight: '30px', letterSpacing: '-0.44px'}],
      heading: ['18px', {lineHeight: '26px', letterSpacing: '-0.36px'}],
      body: ['16px', {lineHeight: '24px', letterSpacing: '-0.16px'}],
      // A line height misaligns the text of a single-line TextInput on iOS.
      input: ['16px', {letterSpacing: '-0.16px'}],
      button: ['15px', {lineHeight: '22px', letterSpacing: '-0.15px'}],
      label: ['14px', {lineHeight: '20px', letterSpacing: '-0.14px'}],
      caption: ['13px', {lineHeight: '18px', letterSpacing: '-0.13px'}],
      badge: ['12px', {lineHeight: '16px', letterSpacing: '-0.12px'}],
    },
    extend: {borderRadius: {sheet: '20px'}},
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': createCssVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': {
          ':root': createCssVariables(DARK_COLORS),
        },
      }),
    ),
  ],
};
