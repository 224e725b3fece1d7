/** Each is both a file name and a PostScript name, so one string finds the face on both platforms. */
export const fonts = {
  regular: 'Geist-Regular',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
} as const;

export const typography = {
  title: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 32 },
  header: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 20 },
  code: { fontFamily: fonts.mono, fontSize: 22, lineHeight: 28 },
  timer: { fontFamily: fonts.mono, fontSize: 48, lineHeight: 56 },
} as const;
