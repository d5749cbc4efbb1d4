export const durationsMs = { fast: 150, standard: 220, slow: 320, pulse: 900 } as const
