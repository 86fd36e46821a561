const {getColorVariables, palettes} = require('./src/theme/palettes');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map(token => [
    token,
    `rgb(var(--color-${token}) / <alpha-value>)`,
  ]),
);

const addColorVariables = ({addBase}) =>
  addBase({
    ':root': getColorVariables('light'),
    '@media (prefers-color-scheme: dark)': {':root': getColorVariables('dark')},
  });

module.exports = {
  content: ['./src/**/*.js', './dev/**/*.js'],
  presets: [require('nativewind/preset')],
  // Each Inter weight is its own font family, so font-semibold selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {...colors, transparent: 'transparent'},
    fontFamily: {
      regular: ['Inter-Regular', 'sans-serif'],
      medium: ['Inter-Medium', 'sans-serif'],
      semibold: ['Inter-SemiBold', 'sans-serif'],
      bold: ['Inter-Bold', 'sans-serif'],
    },
    fontSize: {
      keypad: ['32px', '38px'],
      display: ['28px', '34px'],
      title: ['20px', '26px'],
      body: ['16px', '22px'],
      secondary: ['14px', '20px'],
      label: ['13px', '18px'],
      caption: ['12px', '16px'],
      micro: ['11px', '14px'],
    },
    extend: {
      borderRadius: {
        control: '12px',
        card: '16px',
        bubble: '18px',
        tile: '20px',
        sheet: '24px',
      },
    },
  },
  plugins: [addColorVariables],
};
