import AsyncStorage from '@react-native-async-storage/async-storage'
import { useCallback, useEffect, useMemo, useState } from 'react'
import type { GroupFilter, TimeFilter } from '@/domain/mapFilters'
import type { MapFilters } from '../tracks'

const GROUP_STORAGE_KEY = 'mapGroupFilter'

interface MapFilterState {
    filters: MapFilters
    setTime: (time: TimeFilter) => void
    setGroup: (group: GroupFilter) => void
    /** Selects the widest filters without replacing the stored group. */
    clearFilters: () => void
}

/** The group is stored on the phone; the time starts at All. */
export function useMapFilters(): MapFilterState {
    const [time, setTime] = useState<TimeFilter>('all')
    const [selectedGroup, setSelectedGroup] = useState<GroupFilter | null>(null)
    const group = selectedGroup ?? 'following'

    useEffect(() => {
        AsyncStorage.getItem(GROUP_STORAGE_KEY).then((storedGroup) => {
            if (storedGroup === 'tramily') setSelectedGroup((currentGroup) => currentGroup ?? storedGroup)
        }, console.warn)
    }, [])

    function setGroup(nextGroup: GroupFilter): void {
        setSelectedGroup(nextGroup)
        AsyncStorage.setItem(GROUP_STORAGE_KEY, nextGroup).catch(console.warn)
    }

    const clearFilters = useCallback(() => {
        setTime('all')
        setSelectedGroup('following')
    }, [])

    return { filters: useMemo(() => ({ group, time }), [group, time]), setTime, setGroup, clearFilters }
}
