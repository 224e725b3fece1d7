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
  muted: '#EDF4FB',
  track: '#DCE9F5',
  success: '#166F37',
  successFill: '#DCFCE7',
  warning: '#8A5A00',
  warningFill: '#FFF4DC',
  danger: '#B42828',
  dangerFill: '#FDECEC',
  backdrop: '#05090F',
} as const;

export const cameraColors = {
  ground: '#000000',
  scrim: '#05090FB8',
  text: '#FFFFFF',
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
