import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { HikerProfile } from '@/data/api/socialTypes'
import { ActionBar } from '@/modules/core/components/ActionBar'
import { Button } from '@/modules/core/components/Button'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { GroupItem } from '@/modules/core/components/GroupItem'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { Notice } from '@/modules/core/components/Notice'
import { Text } from '@/modules/core/components/Text'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useRefreshControl } from '@/modules/core/hooks/useRefreshControl'
import { MileageMedals } from '@/modules/core/resume/MileageMedals'
import { ResumeHero } from '@/modules/core/resume/ResumeHero'
import { TimelineRow } from '@/modules/core/resume/TimelineRow'
import { useAccount } from '@/modules/core/session/useAccount'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useToday } from '@/modules/core/session/useToday'
import { toHikerResume } from '../hikerResume'
import { useRelationshipActions } from '../hooks/useRelationshipActions'
import { getIncomingRelationship } from '../relationships'
import { ActiveHikeCard } from './ActiveHikeCard'
import { HikerMenu } from './HikerMenu'
import { RelationshipGroup } from './RelationshipGroup'

type Props = { hiker: HikerProfile; onRefresh: () => Promise<unknown> }

export function HikerProfileContent({ hiker, onRefresh }: Props) {
    const { t } = useTranslation(['people', 'common'])
    const { trailName, progress, isBlocked } = hiker
    const isMe = useAccount().userId === hiker.userId
    const hasPrimaryAction = !isMe && !hiker.isFollowing
    const today = useToday()
    const isOnline = useIsOnline()
    const actions = useRelationshipActions(hiker)
    const contentStyle = useContentStyle({ hasBottomBar: hasPrimaryAction })
    const refreshControl = useRefreshControl(onRefresh)
    const resume = useMemo(() => progress && toHikerResume(progress), [progress])
    const timeline = resume?.timeline ?? []
    const activeHike = resume?.hikes.find(({ status }) => status === 'active')
    const incoming = getIncomingRelationship(hiker)
    const hiddenState = isBlocked ? 'blocked' : 'private'

    const header = (
        <View style={styles.header}>
            <ResumeHero trailName={trailName} bio={progress?.bio} avatarPhotoId={hiker.avatarPhotoId} totals={resume}>
                {incoming && (
                    <Text variant="captionStrong" color="onHeroSecondary">
                        {t(`incoming.${incoming}`)}
                    </Text>
                )}
            </ResumeHero>
            {progress?.statusMessage ? (
                <Notice tone="accent" icon="message-text-outline" message={progress.statusMessage} />
            ) : null}
            {activeHike && <ActiveHikeCard hike={activeHike} todayMiles={progress?.todayMiles ?? null} />}
            {hiker.isFollowing && <RelationshipGroup hiker={hiker} actions={actions} />}
            {resume ? (
                <MileageMedals lifetimeMiles={resume.lifetimeMiles} timeline={timeline} />
            ) : (
                <EmptyState
                    tone="neutral"
                    icon={isBlocked ? 'account-cancel-outline' : 'lock-outline'}
                    title={t(`profile.${hiddenState}.title`)}
                    message={t(`profile.${hiddenState}.message`, { trailName })}
                />
            )}
            {timeline.length > 0 && <GroupTitle>{t('common:resume.timeline')}</GroupTitle>}
        </View>
    )

    return (
        <>
            {!isMe && <HikerMenu hiker={hiker} actions={actions} />}
            <FlatList
                data={timeline}
                contentContainerStyle={contentStyle}
                refreshControl={refreshControl}
                ListHeaderComponent={header}
                renderItem={({ item, index }) => (
                    <GroupItem index={index} count={timeline.length}>
                        <TimelineRow event={item} today={today} />
                    </GroupItem>
                )}
            />
            {hasPrimaryAction && (
                <ActionBar>
                    {!isOnline && <Notice icon="cloud-off-outline" message={t('needsConnection')} />}
                    <Button
                        label={t(isBlocked ? 'unblock' : 'outgoing.none')}
                        variant={isBlocked ? 'neutral' : 'primary'}
                        disabled={!isOnline}
                        isLoading={actions.isPending}
                        onPress={isBlocked ? actions.unblock : actions.follow}
                    />
                </ActionBar>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    header: { gap: spacing.xl },
})
