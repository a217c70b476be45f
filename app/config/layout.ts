export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, highlight: 16, panel: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 56, formWidth: 560, contentWidth: 1400 } as const;

/** Minimum window widths. */
export const breakpoints = { medium: 700, wide: 1100 } as const;
