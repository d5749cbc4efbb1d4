import { useTranslation } from 'react-i18next'
import type { HikerSummary } from '@/data/api/socialTypes'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'
import { SwitchRow } from '@/modules/core/components/SwitchRow'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import type { RelationshipActions } from '../hooks/useRelationshipActions'

type Props = { hiker: HikerSummary; actions: RelationshipActions }

/** The controls for a hiker whom the user follows. */
export function RelationshipGroup({ hiker, actions }: Props) {
    const { t } = useTranslation('people')
    const isOnline = useIsOnline()
    const isDisabled = !isOnline || actions.isPending
    return (
        <Group footer={isOnline ? undefined : t('needsConnection')}>
            <SwitchRow
                icon="campfire"
                title={t('tramily')}
                subtitle={t('tramilyGrant', { trailName: hiker.trailName })}
                value={hiker.isTramily}
                disabled={isDisabled}
                onChange={actions.setTramily}
            />
            <Row icon="account-minus-outline" title={t('unfollow')} disabled={isDisabled} onPress={actions.unfollow} />
        </Group>
    )
}
