import { useTranslation } from 'react-i18next'
import { setSectionCompleted } from '@/db/repositories/hikes'
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate'
import type { Section } from '@/domain/records'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { Group } from '@/modules/core/components/Group'
import { Icon } from '@/modules/core/components/Icon'
import { Row } from '@/modules/core/components/Row'
import { formatDate } from '@/modules/core/formatting/dates'
import { playHaptic } from '@/modules/core/haptics'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { openHikeEditor } from '../routes'

type Props = { hikeId: string; sections: readonly Section[]; today: CalendarDate }

export function SectionChecklist({ hikeId, sections, today }: Props) {
    const { t } = useTranslation('hikes')
    const { formatDistance } = useDistanceFormat()
    const showError = useErrorDialog()
    const completionMutation = useLocalMutation(
        (database, section: Section) => setSectionCompleted(database, section.id, !section.completed),
        { onSuccess: (_, section) => playHaptic(section.completed ? 'light' : 'success'), onError: showError }
    )

    if (sections.length === 0) {
        return (
            <EmptyState
                icon="format-list-checks"
                title={t('detail.noSectionsTitle')}
                message={t('detail.noSectionsMessage')}
                action={{ label: t('detail.addSections'), variant: 'plain', onPress: () => openHikeEditor(hikeId) }}
            />
        )
    }

    const nextSection = sections.find(({ completed }) => !completed)
    const completedCount = sections.filter(({ completed }) => completed).length

    function getSubtitle(section: Section) {
        if (section === nextSection) return t('detail.markCompleted')
        if (!section.completed || section.completedAt === null) return null
        return t('detail.sectionCompletedOn', {
            date: formatDate(toCalendarDate(new Date(section.completedAt)), today),
        })
    }

    return (
        <Group footer={t('detail.sectionsDone', { completedCount, count: sections.length })}>
            {sections.map((section) => (
                <Row
                    key={section.id}
                    role="checkbox"
                    aria-checked={section.completed}
                    title={section.name}
                    subtitle={getSubtitle(section)}
                    value={formatDistance(section.miles)}
                    leading={
                        <Icon
                            name={section.completed ? 'check-circle' : 'circle-outline'}
                            size={26}
                            color={section.completed ? 'accent' : 'outline'}
                        />
                    }
                    onPress={() => completionMutation.mutate(section)}
                />
            ))}
        </Group>
    )
}
