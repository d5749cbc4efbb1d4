import { Stack } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { HikerProfile } from '@/data/api/socialTypes'
import { type MenuItem, OverflowMenu } from '@/modules/core/components/OverflowMenu'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import type { RelationshipActions } from '../hooks/useRelationshipActions'
import { BlockDialog } from './BlockDialog'

type Props = { hiker: HikerProfile; actions: RelationshipActions }

/** Adds Block or Unblock to the screen's header. */
export function HikerMenu({ hiker: { trailName, isBlocked }, actions }: Props) {
    const { t } = useTranslation('people')
    const isOnline = useIsOnline()
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    const item: MenuItem = {
        label: t(isBlocked ? 'unblock' : 'block.confirm'),
        icon: 'account-cancel-outline',
        description: isOnline ? undefined : t('needsConnection'),
        isDestructive: !isBlocked,
        disabled: !isOnline || actions.isPending,
        onPress: isBlocked ? actions.unblock : () => setIsDialogOpen(true),
    }

    return (
        <>
            <Stack.Screen options={{ headerRight: () => <OverflowMenu title={trailName} items={[item]} /> }} />
            {isDialogOpen && (
                <BlockDialog trailName={trailName} onBlock={actions.block} onClose={() => setIsDialogOpen(false)} />
            )}
        </>
    )
}
