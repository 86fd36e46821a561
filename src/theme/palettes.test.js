import {avatarColors, palettes} from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// WCAG 2 relative luminance.
const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_ON_BACKGROUND = [
  ...[
    'background',
    'grouped-background',
    'surface',
    'control-background',
  ].flatMap(background =>
    ['text', 'text-secondary', 'link', 'danger'].map(text => [
      text,
      background,
    ]),
  ),
  ...['primary', 'accept', 'decline', 'comment'].map(background => [
    'on-primary',
    background,
  ]),
  ...['success', 'warning', 'danger'].map(text => [text, `${text}-soft`]),
  ['link', 'primary-soft'],
  ['on-highlight', 'highlight-current'],
];

describe.each(Object.entries(palettes))('%s palette', (_, palette) => {
  test.each(TEXT_ON_BACKGROUND)('%s is readable on %s', (text, background) => {
    expect(
      getContrast(palette[text], palette[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'surface'])(
    'an unchecked control is visible on %s',
    background => {
      expect(
        getContrast(palette['control-track'], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});

test.each(avatarColors)('initials are readable on %s', color => {
  expect(getContrast('#ffffff', color)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
