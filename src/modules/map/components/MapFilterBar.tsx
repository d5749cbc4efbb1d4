import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { GROUP_FILTERS, type GroupFilter, TIME_FILTERS, type TimeFilter } from '@/domain/mapFilters'
import { Chip } from '@/modules/core/components/Chip'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { useSharingState } from '../hooks/useSharingState'
import type { MapFilters } from '../tracks'
import { SharingPanel } from './SharingPanel'

const SHARING_ICONS = {
    off: 'access-point-off',
    paused: 'pause-circle-outline',
    blocked: 'alert-circle-outline',
    recording: 'access-point',
} as const

type Props = {
    filters: MapFilters
    onTimeChange: (time: TimeFilter) => void
    onGroupChange: (group: GroupFilter) => void
}

export function MapFilterBar({ filters, onTimeChange, onGroupChange }: Props) {
    const { t } = useTranslation('map')
    const { mode } = useSharingState()
    const [isPanelOpen, setIsPanelOpen] = useState(false)

    return (
        <View style={styles.bar}>
            <SegmentedControl
                isFloating
                label={t('filters.timeLabel')}
                options={TIME_FILTERS.map((value) => ({ value, label: t(`filters.time.${value}`) }))}
                value={filters.time}
                onChange={onTimeChange}
            />
            <View style={styles.chips}>
                <View role="radiogroup" aria-label={t('filters.groupLabel')} style={styles.groups}>
                    {GROUP_FILTERS.map((group) => (
                        <Chip
                            key={group}
                            label={t(`filters.group.${group}`)}
                            isSelected={group === filters.group}
                            onPress={() => onGroupChange(group)}
                        />
                    ))}
                </View>
                <Chip
                    icon={SHARING_ICONS[mode]}
                    label={t(`sharing.chip.${mode}`)}
                    accessibilityLabel={t(`sharing.chipLabel.${mode}`)}
                    onPress={() => setIsPanelOpen(true)}
                />
            </View>
            <SharingPanel isOpen={isPanelOpen} onClose={() => setIsPanelOpen(false)} />
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { gap: spacing.xs, pointerEvents: 'box-none' },
    chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', pointerEvents: 'box-none' },
    groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
})
