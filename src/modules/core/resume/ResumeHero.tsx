import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import type { HikeStatus } from '@/domain/records'
import { FigureRow, HeadlineFigure } from '../components/Figures'
import { Hero } from '../components/Hero'
import { HikerAvatar } from '../components/HikerAvatar'
import { Text } from '../components/Text'
import { useDistanceFormat } from '../hooks/useDistanceFormat'
import { useTheme } from '../theme/ThemeProvider'

type Props = PropsWithChildren<{
    trailName: string
    bio?: string | null
    avatarPhotoId?: string | null
    /** Absent when the viewer may not see the resume. */
    totals?: { lifetimeMiles: number; hikeCounts: Record<HikeStatus, number> } | null
}>

const COUNTED_STATUSES = ['completed', 'active', 'planned'] as const

export function ResumeHero({ trailName, bio, avatarPhotoId, totals, children }: Props) {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { unit, formatDistanceValue } = useDistanceFormat()
    return (
        <Hero>
            <View style={styles.identity}>
                <View style={[styles.avatarRing, { borderColor: colors.heroTrack }]}>
                    <HikerAvatar hiker={{ trailName, avatarPhotoId }} size={48} />
                </View>
                <Text variant="title" color="onHero" role="heading" style={styles.name}>
                    {trailName}
                </Text>
            </View>
            {bio ? (
                <Text variant="callout" color="onHeroSecondary">
                    {bio}
                </Text>
            ) : null}
            {totals && (
                <>
                    <HeadlineFigure
                        isOnHero
                        value={formatDistanceValue(totals.lifetimeMiles)}
                        label={t(`resume.lifetime.${unit}`)}
                    />
                    <FigureRow
                        isOnHero
                        figures={COUNTED_STATUSES.map((status) => ({
                            value: String(totals.hikeCounts[status]),
                            label: t(`resume.hikeCounts.${status}`),
                        }))}
                    />
                </>
            )}
            {children}
        </Hero>
    )
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    avatarRing: { borderWidth: 2, borderRadius: radii.full },
    name: { flex: 1 },
})
