import type { ColorName } from '@/constants/colors'

export const tones = {
    neutral: { foreground: 'textSecondary', background: 'fill' },
    accent: { foreground: 'accent', background: 'accentSoft' },
    pending: { foreground: 'pending', background: 'pendingSoft' },
    danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>

export type Tone = keyof typeof tones
