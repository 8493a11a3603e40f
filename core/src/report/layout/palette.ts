/** Opaque hex values only: older print engines drop newer colour syntaxes. */
export const PALETTE = {
  ink: '#0A2540',
  muted: '#556479',
  paper: '#FFFFFF',
  onHeader: '#C9D8EE',
  rule: '#DFE5EE',
  panel: '#EEF2F8',
  gridMinor: '#F0F4FE',
  gridMajor: '#D6E2FC',
  accent: '#2F6BD8',
  accentText: '#2459B8',
  accentPanel: '#E8F3FF',
  stageText: '#6741B5',
  stagePanel: '#F2EFFE',
  murmur: '#D99A2B',
  murmurText: '#8A5A00',
  murmurPanel: '#FEF0D4',
  murmurBand: '#FAF2E3',
  gradeNumber: '#B26A00',
  clear: '#22A45D',
  clearText: '#00764B',
  clearPanel: '#E4F4EC',
  tableRule: '#A9BEDF',
  logoAccent: '#F0B84A',
};

/** For Levine grades 1 to 6. */
export const MURMUR_FILLS = ['#F7EBD5', '#F3E1BF', '#F0D7AA', '#ECCC95', '#E8C280', '#E4B86B'];
