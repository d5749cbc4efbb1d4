import { router } from 'expo-router'
import type { CalendarDate } from '@/domain/calendarDate'

// `navigate` ignores the second tap of a double tap, where `push` would open the screen twice.

export function openHikeEditor(hikeId?: string): void {
    router.navigate({ pathname: '/hike-editor', params: hikeId ? { hikeId } : {} })
}

export function openHike(hikeId: string, page?: 'calendar' | 'photos' | 'import'): void {
    router.navigate(page ? `/hikes/${hikeId}/${page}` : `/hikes/${hikeId}`)
}

export function openDayEditor(params: { hikeId: string; date: CalendarDate } | { dayLogId: string }): void {
    router.navigate({ pathname: '/day-editor', params })
}

export function openSearch(hikeId?: string): void {
    router.navigate({ pathname: '/search', params: hikeId ? { hikeId } : {} })
}
