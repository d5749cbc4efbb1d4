export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const

export const radii = { sm: 10, md: 14, lg: 20, full: 999 } as const

export const sizes = {
    gutter: 16,
    touchTarget: 48,
    button: 52,
    row: 52,
    iconTile: 40,
    maxContentWidth: 640,
} as const

export const opacities = { pressed: 0.72, disabled: 0.45 } as const

export const shadows = {
    raised: '0 1px 3px rgba(17, 20, 18, 0.14)',
    floating: '0 4px 16px rgba(17, 20, 18, 0.18)',
} as const
