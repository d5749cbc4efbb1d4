import { router } from 'expo-router'
import type { CalendarDate } from '@/domain/calendarDate'

export function openHikeEditor(hikeId?: string): void {
    router.push({ pathname: '/hike-editor', params: hikeId ? { hikeId } : {} })
}

export function openHike(hikeId: string, page?: 'calendar' | 'photos' | 'import'): void {
    router.push(page ? `/hikes/${hikeId}/${page}` : `/hikes/${hikeId}`)
}

export function openDayEditor(params: { hikeId: string; date: CalendarDate } | { dayLogId: string }): void {
    router.push({ pathname: '/day-editor', params })
}

export function openSearch(hikeId?: string): void {
    router.push({ pathname: '/search', params: hikeId ? { hikeId } : {} })
}
