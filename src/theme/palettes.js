// CommonJS, because tailwind.config.js reads this file in Node.

const constantColors = {
  primary: '#0066cc',
  'on-primary': '#ffffff',
  accept: '#15803d',
  decline: '#dc3545',
  comment: '#8a5d00',
  scrim: '#000000',
  'presence-available': '#22b455',
  'presence-busy': '#dc3545',
  'presence-offline': '#9aa0a8',
  'highlight-current': '#ffb020',
  'on-highlight': '#1a1a1a',
  highlight: '#ffe08a',
};

const palettes = {
  light: {
    ...constantColors,
    background: '#ffffff',
    'grouped-background': '#f4f5f7',
    surface: '#ffffff',
    'control-background': '#f0f2f5',
    'control-selected': '#ffffff',
    'control-track': '#868d97',
    border: '#e3e6ea',
    text: '#1a1a1a',
    'text-secondary': '#5f6670',
    link: '#0066cc',
    'primary-soft': '#e6f0fa',
    success: '#137438',
    'success-soft': '#e3f5ea',
    danger: '#c82333',
    'danger-soft': '#fdeaec',
    warning: '#7a5200',
    'warning-soft': '#fff3d1',
  },
  dark: {
    ...constantColors,
    background: '#121212',
    'grouped-background': '#000000',
    surface: '#1a1a1a',
    'control-background': '#2a2a2a',
    'control-selected': '#454545',
    'control-track': '#6b7079',
    border: '#2e2e2e',
    text: '#ffffff',
    'text-secondary': '#a8adb4',
    link: '#5aa9ff',
    'primary-soft': '#12283f',
    success: '#3ddc7a',
    'success-soft': '#12301e',
    danger: '#ff6b6b',
    'danger-soft': '#3a181b',
    warning: '#ffd37a',
    'warning-soft': '#372c10',
  },
};

const avatarColors = [
  '#55606e',
  '#0066cc',
  '#7c4dcc',
  '#0b7f86',
  '#c2410c',
  '#be2d6b',
  '#15803d',
];

const formatRgbChannels = hexColor =>
  hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');

/** Returns the CSS variables behind the NativeWind colours of scheme ('light' or 'dark'). */
const getColorVariables = scheme =>
  Object.fromEntries(
    Object.entries(palettes[scheme]).map(([token, hexColor]) => [
      `--color-${token}`,
      formatRgbChannels(hexColor),
    ]),
  );

module.exports = {avatarColors, getColorVariables, palettes};
