/** All values in this module are in points. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  section: 48,
  gutter: 20,
  cardPadding: 16,
  cardGap: 8,
};

export const radii = { segment: 8, field: 12, button: 14, card: 20, hero: 28, pill: 999 };

export const borderWidths = { regular: 1, selected: 2 };

export const sizes = {
  touchTarget: 44,
  navigationBar: 48,
  largeButton: 52,
  field: 52,
  row: 52,
  visitRow: 60,
  inputRow: 68,
  inlineSegmentedControl: 36,
  pill: 36,
  chip: 24,
  banner: 36,
  switchWidth: 48,
  switchHeight: 28,
  checkbox: 24,
  radio: 22,
  radioCard: 72,
  iconTile: 40,
  sliderTrack: 4,
  sliderThumb: 24,
  siteTile: 56,
  recordButton: 80,
  recordDisc: 66,
  stopSquare: 32,
  countdownRing: 164,
  countdownStroke: 12,
  stateOuterCircle: 116,
  stateInnerCircle: 84,
  stateGlyph: 44,
  spectrogram: 96,
  gridMinor: 12,
  gridMajor: 60,
};

export const traceHeights = {
  list: 36,
  scrubber: 48,
  ready: 96,
  result: 96,
};
