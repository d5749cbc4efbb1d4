import type { ComponentProps } from 'react'
import type { MapPing } from '@/data/api/socialTypes'
import { HikerAvatar } from '@/modules/core/components/HikerAvatar'
import { Row } from '@/modules/core/components/Row'
import { usePingDescriber } from '../hooks/usePingDescriber'
import type { Track } from '../tracks'

type Props = Pick<ComponentProps<typeof Row>, 'onPress' | 'trailing' | 'action' | 'hasChevron'> & {
    track: Track
    ping?: MapPing
}

export function PingRow({ track, ping = track.latestPing, ...rowProps }: Props) {
    const { name, details } = usePingDescriber()(track, ping)
    return (
        <Row
            {...rowProps}
            leading={<HikerAvatar hiker={track.hiker} color={track.color} />}
            title={name}
            subtitle={details}
            numberOfLines={2}
        />
    )
}
