import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { Group } from '@/modules/core/components/Group'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { Sheet } from '@/modules/core/components/Sheet'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import type { Track } from '../tracks'
import { PingRow } from './PingRow'

const MAX_UNVIRTUALIZED_ROW_COUNT = 8

type Props = { tracks: Track[]; onSelect: (hikerId: string) => void; onClose: () => void }

/** Open while `tracks` is not empty. */
export function HikerListSheet({ tracks, onSelect, onClose }: Props) {
    const { t } = useTranslation('map')
    const contentStyle = useContentStyle({ hasBottomBar: true })
    const isVirtualized = tracks.length > MAX_UNVIRTUALIZED_ROW_COUNT
    const renderRow = (track: Track) => (
        <PingRow key={track.hiker.userId} track={track} hasChevron onPress={() => onSelect(track.hiker.userId)} />
    )

    return (
        <Sheet
            title={t('hikerCount', { count: tracks.length })}
            isOpen={tracks.length > 0}
            isFullHeight={isVirtualized}
            onClose={onClose}
        >
            {isVirtualized ? (
                <FlatList
                    data={tracks}
                    keyExtractor={(track) => track.hiker.userId}
                    contentContainerStyle={contentStyle}
                    renderItem={({ item, index }) => (
                        <GroupItem index={index} count={tracks.length}>
                            {renderRow(item)}
                        </GroupItem>
                    )}
                />
            ) : (
                <Group>{tracks.map(renderRow)}</Group>
            )}
        </Sheet>
    )
}
