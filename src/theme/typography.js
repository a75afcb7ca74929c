// Android finds an asset font by its file name and mishandles `fontWeight`, so each weight is a family.
export const FONT_FAMILIES = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
    screenTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    detailTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
    figure: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
    heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 23 },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
    secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17 },
};

export const MAX_FONT_SCALE = 2;

/** The limit for text that must stay on one line: badges, tabs and compact rows. */
export const MAX_DENSE_FONT_SCALE = 1.3;
