import { darkColors, lightColors, TONE_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the WCAG relative luminance of hex composited over backdropHex. */
function getLuminance(hex, backdropHex = hex) {
  const { channels, alpha } = parseColor(hex);
  const backdrop = parseColor(backdropHex).channels;
  const [red, green, blue] = channels
    .map((value, index) => value * alpha + backdrop[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textHex, fillHex, backdropHex) {
  const luminances = [getLuminance(textHex), getLuminance(fillHex, backdropHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PLAIN_TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'successText',
  'warningText',
  'danger',
];

const COLOR_PAIRS = [
  { text: 'onPrimary', fill: 'primary' },
  { text: 'onDanger', fill: 'danger' },
  { text: 'textSecondary', fill: 'track' },
  ...['background', 'surface'].flatMap((backdrop) => [
    ...PLAIN_TEXT_COLORS.map((text) => ({ text, fill: backdrop })),
    ...Object.values(TONE_COLORS).map(({ text, tint }) => ({ text, fill: tint, backdrop })),
  ]),
];

describe.each([
  ['lightColors', lightColors],
  ['darkColors', darkColors],
])('%s', (_name, colors) => {
  it('meets WCAG AA for every text color on its fills', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ({ text, fill, backdrop }) =>
        getContrast(colors[text], colors[fill], colors[backdrop]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});
