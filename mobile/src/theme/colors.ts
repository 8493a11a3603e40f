/** Colors that are the same in both schemes. */
const fixedColors = {
  brand: '#0A2540',
  brandHighlight: '#1E3F66',
  brandGlow: '#1A3F7D',
  brandAccent: '#F0B84A',
  onBrand: '#FFFFFF',
  glowMurmur: '#F0B84A',
  glowNoMurmur: '#34D399',
  glowAccent: '#78AAFF',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  track: '#E7EAEF',
  textPrimary: '#0A2540',
  textSecondary: '#556479',
  iconMuted: '#94A3B8',
  primary: '#0D2041',
  primaryTint: '#0D204112',
  onPrimary: '#FFFFFF',
  accent: '#2F6BD8',
  accentTint: '#2F6BD81A',
  accentText: '#2459B8',
  success: '#22A45D',
  successTint: '#22A45D1F',
  successText: '#00764B',
  warning: '#D99A2B',
  warningTint: '#D99A2B21',
  warningText: '#8A5A00',
  gradeNumber: '#B26A00',
  banner: '#FEF0D4',
  danger: '#D32B21',
  dangerTint: '#D32B211A',
  dangerText: '#B42018',
  onDanger: '#FFFFFF',
  trace: '#0A2540',
  gridMinor: '#0052FF14',
  gridMajor: '#0052FF1F',
  illustrationFill: '#C9D8EE',
  illustrationShade: '#A9BEDF',
  scrim: '#0F172A75',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0A0F1A',
  surface: '#131B2C',
  border: '#FFFFFF14',
  track: '#1B2540',
  textPrimary: '#F1F5F9',
  textSecondary: '#94A3B8',
  iconMuted: '#5B6B85',
  primary: '#9FB4D8',
  primaryTint: '#9FB4D824',
  onPrimary: '#0A0F1A',
  accent: '#6C9BEE',
  accentTint: '#6C9BEE24',
  accentText: '#8DB3F5',
  success: '#34D399',
  successTint: '#34D39924',
  successText: '#4EE79A',
  warning: '#F0B84A',
  warningTint: '#F0B84A1A',
  warningText: '#FFC978',
  gradeNumber: '#FFC978',
  banner: '#332A18',
  danger: '#F87171',
  dangerTint: '#F8717124',
  dangerText: '#F87171',
  onDanger: '#0A0F1A',
  trace: '#C9D8EE',
  gridMinor: '#4C8DFF1A',
  gridMajor: '#4C8DFF33',
  illustrationFill: '#506892',
  illustrationShade: '#3A4D73',
  // The light scrim is the color of a dark surface, so it would hide a sheet's edge.
  scrim: '#02040AA6',
};

/** Color stops from the lowest level to the highest. */
export const SPECTROGRAM_GRADIENT = ['#0A2540', '#184287', '#2F6BD8', '#96BEFA', '#FFFFFF'];

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** For each tone, text meets WCAG AA on tint. */
export const TONE_COLORS: Record<Tone, Record<'icon' | 'text' | 'tint', ColorName>> = {
  neutral: { icon: 'textSecondary', text: 'textPrimary', tint: 'primaryTint' },
  accent: { icon: 'accent', text: 'accentText', tint: 'accentTint' },
  success: { icon: 'successText', text: 'successText', tint: 'successTint' },
  warning: { icon: 'warningText', text: 'warningText', tint: 'banner' },
  danger: { icon: 'danger', text: 'dangerText', tint: 'dangerTint' },
};

interface GradeColors {
  /** For large text only. */
  number: ColorName;
  word: ColorName;
  /** For bars and chart points. */
  fill: ColorName;
}

/** Grade 0 is green only when its assessment isClear. A null grade means that nothing was graded. */
export function getGradeColors(grade: number | null, isClear = false): GradeColors {
  if (isClear) return { number: 'successText', word: 'successText', fill: 'success' };
  if (!grade) return { number: 'textSecondary', word: 'textSecondary', fill: 'iconMuted' };
  return { number: 'gradeNumber', word: 'warningText', fill: 'warning' };
}
