import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, sizes, spacing } from '@/constants/layout'
import type { HikerSummary } from '@/data/api/socialTypes'
import { HikerAvatar } from '@/modules/core/components/HikerAvatar'
import { Icon } from '@/modules/core/components/Icon'
import { Row } from '@/modules/core/components/Row'
import { Sheet } from '@/modules/core/components/Sheet'
import { Text } from '@/modules/core/components/Text'
import { Touchable } from '@/modules/core/components/Touchable'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { useRelationshipActions } from '../hooks/useRelationshipActions'
import { getIncomingRelationship, getOutgoingRelationship } from '../relationships'
import { RelationshipGroup } from './RelationshipGroup'

const BUTTON_COLORS = {
    none: { foreground: 'onAccent', background: 'accent' },
    following: { foreground: 'text', background: 'fill' },
    tramily: { foreground: 'accent', background: 'accentSoft' },
} as const

/** Its button follows the hiker, and afterwards opens the tramily and unfollow controls. */
export function HikerRow({ hiker }: { hiker: HikerSummary }) {
    const { t } = useTranslation('people')
    const { colors } = useTheme()
    const router = useRouter()
    const isOnline = useIsOnline()
    const actions = useRelationshipActions(hiker)
    const [isSheetOpen, setIsSheetOpen] = useState(false)
    const { trailName, isFollowing } = hiker
    const incoming = getIncomingRelationship(hiker)
    const outgoing = getOutgoingRelationship(hiker)
    const { foreground, background } = BUTTON_COLORS[outgoing]

    function handleButtonPress() {
        setIsSheetOpen(isFollowing)
        if (!isFollowing) actions.follow()
    }

    const button = (
        <Touchable
            aria-label={t(`outgoingLabel.${outgoing}`, { trailName })}
            disabled={!isFollowing && (!isOnline || actions.isPending)}
            onPress={handleButtonPress}
            style={styles.target}
        >
            <View style={[styles.button, { backgroundColor: colors[background] }]}>
                <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.3}>
                    {t(`outgoing.${outgoing}`)}
                </Text>
                {isFollowing && <Icon name="chevron-down" size={16} color={foreground} />}
            </View>
        </Touchable>
    )

    return (
        <>
            <Row
                leading={<HikerAvatar hiker={hiker} />}
                title={trailName}
                subtitle={incoming && t(`incoming.${incoming}`)}
                numberOfLines={2}
                action={button}
                onPress={() => router.navigate(`/hikers/${hiker.userId}`)}
            />
            <Sheet title={trailName} isOpen={isSheetOpen && isFollowing} onClose={() => setIsSheetOpen(false)}>
                <RelationshipGroup hiker={hiker} actions={actions} />
            </Sheet>
        </>
    )
}

const styles = StyleSheet.create({
    target: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        marginLeft: -spacing.sm,
        paddingRight: spacing.xs,
    },
    button: {
        minWidth: 88,
        minHeight: 34,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xxs,
        paddingHorizontal: 10,
        borderRadius: radii.full,
    },
})
