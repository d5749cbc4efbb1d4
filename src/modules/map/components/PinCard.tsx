import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import type { MapPing } from '@/data/api/socialTypes'
import { IconButton } from '@/modules/core/components/IconButton'
import { Text } from '@/modules/core/components/Text'
import { usePingDeletion } from '../hooks/usePingDeletion'
import type { Track } from '../tracks'
import { PingRow } from './PingRow'

type Props = { track: Track; ping: MapPing }

/** Links another hiker's pin to their profile, and offers to delete one of the user's own. */
export function PinCard({ track, ping }: Props) {
    const { t } = useTranslation('map')
    const router = useRouter()
    const { requestDeletion, isPending } = usePingDeletion()

    if (track.isMine) {
        const deleteButton = (
            <IconButton
                icon="trash-can-outline"
                color="danger"
                label={t('deletion.one')}
                disabled={isPending}
                onPress={() => requestDeletion(ping)}
            />
        )
        return <PingRow track={track} ping={ping} action={deleteButton} />
    }
    return (
        <PingRow
            track={track}
            ping={ping}
            hasChevron
            trailing={
                <Text variant="label" color="accent">
                    {t('profile')}
                </Text>
            }
            onPress={() => router.navigate(`/hikers/${track.hiker.userId}`)}
        />
    )
}
