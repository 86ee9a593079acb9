export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 6, md: 12, lg: 20, xl: 24, pill: 999 } as const;
export const TARGET = { normal: 48, driving: 56 } as const;

/** Panels and forms stop growing here on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 560;

/** In landscape, panels stand in a column this wide beside the map. */
export const SIDE_PANEL_WIDTH = 370;

// Each weight is a family of its own, named as its file is, which both platforms resolve alike.
export const FONT = {
  regular: 'Overpass-Regular',
  semiBold: 'Overpass-SemiBold',
  extraBold: 'Overpass-ExtraBold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.extraBold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONT.extraBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT.extraBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONT.semiBold, fontSize: 12, lineHeight: 16 },
} as const;
export type TypeVariant = keyof typeof TYPE;
