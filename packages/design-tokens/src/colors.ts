export const colors = {
  page: '#F7FBFF',
  surface: '#FFFFFF',
  card: '#FFFFFFEB',
  ink: '#17191C',
  secondary: '#59616D',
  link: '#0F66B8',
  primary: '#0F66B8',
  onPrimary: '#FFFFFF',
  border: '#DDE8F4',
  /** The edge of a control, at 3:1 against a card. */
  outline: '#8492A3',
  muted: '#EDF4FB',
  track: '#DCE9F5',
  success: '#166F37',
  successFill: '#DCFCE7',
  warning: '#8A5A00',
  warningFill: '#FFF4DC',
  danger: '#B42828',
  dangerFill: '#FDECEC',
  backdrop: '#05090F80',
  clear: '#00000000',
} as const;

export const cameraColors = {
  ground: '#000000',
  scrim: '#05090FB8',
  panel: '#141B25',
  line: '#FFFFFF29',
  text: '#FFFFFF',
  secondary: '#D3DCE7',
  warning: '#FCD34D',
  accent: '#7DD3FC',
  record: '#EF4444',
} as const;

/** Drawn corner to corner over the page colour. */
export const pageGradient = [
  { offset: 0, color: '#FFFCF7' },
  { offset: 0.38, color: '#F7FCFF' },
  { offset: 0.68, color: '#F0F8FF' },
  { offset: 1, color: '#FCF9E9' },
] as const;

export const stateColors = {
  queued: { text: '#3F4A58', fill: '#E3EDF7' },
  uploading: { text: colors.onPrimary, fill: colors.primary },
  staged: { text: '#5B4BA0', fill: '#EEEAFB' },
  delivered: { text: colors.success, fill: colors.successFill },
  failed: { text: colors.onPrimary, fill: colors.danger },
  held: { text: colors.warning, fill: colors.warningFill },
} as const;

/** Tints of icon tiles, banners and pills. */
export const tones = {
  primary: { text: colors.primary, fill: '#E4F0FC' },
  neutral: { text: colors.secondary, fill: colors.muted },
  success: { text: colors.success, fill: colors.successFill },
  warning: { text: colors.warning, fill: colors.warningFill },
  danger: { text: colors.danger, fill: colors.dangerFill },
} as const;
export type Tone = keyof typeof tones;

/** The three stones of the mark. */
export const markColors = { base: colors.primary, middle: '#3D8FDB', top: '#7DBDF2' } as const;
