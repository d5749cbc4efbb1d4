import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/modules/core/components/Notice'
import type { DraftHandle } from '@/modules/core/editing/useDraft'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { describeError } from '@/modules/core/formatting/describeError'
import { useToday } from '@/modules/core/session/useToday'
import type { EditorSource } from '../loadEditorSource'

type Props = { source: EditorSource; draft: DraftHandle }

/** Shows the most important fact about this log's state, if there is one. */
export function EditorNotices({ source, draft }: Props) {
    const { t } = useTranslation('dayLogs')
    const router = useRouter()
    const today = useToday()
    const { otherDraft, original } = source

    if (draft.error) {
        return <Notice tone="pending" message={t('editor.draftFailed', { reason: describeError(draft.error) })} />
    }
    if (source.draft && draft.hasChanges)
        return <Notice tone="pending" icon="history" message={t('editor.draftRestored')} />
    if (otherDraft) {
        return (
            <Notice
                tone="pending"
                icon="history"
                message={t('editor.otherDraft', { date: formatWeekdayDate(otherDraft.date, today) })}
                action={{
                    label: t('editor.openOtherDraft'),
                    onPress: () => router.setParams({ hikeId: original.hikeId, dayLogId: otherDraft.dayLogId }),
                }}
            />
        )
    }
    return original.isEstimated ? <Notice message={t('editor.estimated')} /> : null
}
