import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getResume } from '@/db/queries/resume'
import { IconButton } from '@/modules/core/components/IconButton'
import { QueryState } from '@/modules/core/components/QueryState'
import { HeroSkeleton } from '@/modules/core/components/Skeleton'
import { TabScreen } from '@/modules/core/components/TabScreen'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { ResumeContent } from '../components/ResumeContent'
import { ShareSheet } from '../components/ShareSheet'

export function ResumeScreen() {
    const { t } = useTranslation('resume')
    const [isShareSheetOpen, setIsShareSheetOpen] = useState(false)
    const query = useLocalQuery(['resume'], getResume)

    return (
        <TabScreen
            title={t('title')}
            actions={
                <IconButton
                    isFilled
                    icon="share-variant-outline"
                    label={t('share.title')}
                    onPress={() => setIsShareSheetOpen(true)}
                />
            }
        >
            <QueryState query={query} skeleton={<HeroSkeleton />}>
                {(resume) => <ResumeContent resume={resume} />}
            </QueryState>
            {isShareSheetOpen && <ShareSheet onClose={() => setIsShareSheetOpen(false)} />}
        </TabScreen>
    )
}
