const path = require('node:path');
const { dark, light } = require('./utils/palette');

const channels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');

const variablesOf = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, hex]) => [`--${name}`, channels(hex)]));

module.exports = {
  // Absolute, because dev/ is a second project root that reuses this file.
  content: ['app', 'components'].map((folder) => path.join(__dirname, folder, '**/*.{js,jsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    extend: {
      fontFamily: { regular: ['SpaceGrotesk-Regular'], heavy: ['SpaceGrotesk-Bold'] },
      borderRadius: { card: '28px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(dark) },
      }),
  ],
};
