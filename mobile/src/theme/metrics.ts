export const spacing = { xs: 4, sm: 8, gap: 12, card: 14, page: 16, lg: 24, xl: 32 } as const;

export const radius = { badge: 8, tile: 12, control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 52 } as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
