import type { ViewStyle } from 'react-native'
import type { ColorName, Palette } from '@/constants/colors'
import type { CalendarDay } from './calendarDays'

export const DAY_COLORS: Record<
    CalendarDay['kind'],
    { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
    hiked: { foreground: 'onAccent', background: 'accent' },
    estimated: { foreground: 'accent', background: 'accentSoft', border: 'accent' },
    zero: { foreground: 'text', background: 'fill', border: 'outline' },
    missed: { foreground: 'pending', background: 'pendingSoft', border: 'pending' },
    open: { foreground: 'text' },
    future: { foreground: 'text' },
}

/** A missed day also has a dashed border, so that color is not its only mark. */
export function getDayFrameStyle(kind: CalendarDay['kind'], colors: Palette): ViewStyle {
    const { background, border } = DAY_COLORS[kind]
    return {
        backgroundColor: background && colors[background],
        borderWidth: 1,
        borderColor: border ? colors[border] : 'transparent',
        borderStyle: kind === 'missed' ? 'dashed' : 'solid',
    }
}
