export const SPACING = { xs: 4, sm: 8, md: 12, row: 14, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 10, group: 12, dialog: 16, sheet: 20, pill: 999 };

export const SIZES = {
    touchTarget: 44,
    control: 48,
    row: 52,
    header: 52,
    actionBar: 54,
    addButton: 56,
    maxContentWidth: 640,
};
