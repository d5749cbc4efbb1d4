import type { ViewStyle } from 'react-native'
import type { ColorName, Palette } from '@/constants/colors'
import type { CalendarDay } from './calendarDays'

export const DAY_COLORS: Record<CalendarDay['kind'], { foreground: ColorName; background?: ColorName }> = {
    hiked: { foreground: 'onAccent', background: 'accent' },
    estimated: { foreground: 'accent', background: 'accentSoft' },
    zero: { foreground: 'text', background: 'fill' },
    missed: { foreground: 'pending', background: 'pendingSoft' },
    open: { foreground: 'text' },
    future: { foreground: 'text' },
}

/** A missed day also has a dashed border, so that color is not its only mark. */
export function getDayFrameStyle(kind: CalendarDay['kind'], colors: Palette): ViewStyle {
    const { background } = DAY_COLORS[kind]
    return {
        backgroundColor: background && colors[background],
        borderWidth: 1,
        borderColor: kind === 'missed' ? colors.pending : 'transparent',
        borderStyle: kind === 'missed' ? 'dashed' : 'solid',
    }
}
