export const space = { xs: 4, sm: 8, gap: 12, card: 14, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 4, md: 8, lg: 12, xl: 16, sheet: 20, round: 999 } as const;

export const size = { touch: 44, disc: 48, tabBar: 70, column: 640 } as const;

/** Each weight is a family of its own, under its PostScript name, as both phones need. */
export const font = {
  medium: 'Montserrat-Medium',
  semiBold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
} as const;

export const typeScale = {
  display: { fontFamily: font.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: font.bold, fontSize: 20, lineHeight: 28 },
  header: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  question: { fontFamily: font.semiBold, fontSize: 17, lineHeight: 25 },
  strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: font.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.medium, fontSize: 16, lineHeight: 24 },
  reading: { fontFamily: font.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: font.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: font.semiBold, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof typeScale;
