import { differenceInCalendarDays, parseISO } from 'date-fns'
import { useTranslation } from 'react-i18next'
import { type DeletedRecord, RESTORE_PERIOD_DAYS, restoreRecord } from '@/db/repositories/deletions'
import { Button } from '@/modules/core/components/Button'
import { Row } from '@/modules/core/components/Row'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { playHaptic } from '@/modules/core/haptics'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { ENTITY_ICONS } from '../describeUnsyncedItem'

type Props = { record: DeletedRecord; today: string; onRestored: (title: string) => void }

export function DeletedRecordRow({ record: { entity, id, name, date, miles, expiresAt }, today, onRestored }: Props) {
    const { t } = useTranslation('sync')
    const { formatDistance } = useDistanceFormat()
    const title = date ? formatWeekdayDate(date, today) : name
    const remainingDayCount = expiresAt
        ? differenceInCalendarDays(parseISO(expiresAt), parseISO(today))
        : RESTORE_PERIOD_DAYS
    const remainingTime = t('recentlyDeleted.daysLeft', { count: remainingDayCount })
    const subtitle =
        miles === null
            ? joinDetails(t(`items.${entity}`), remainingTime)
            : `${name}\n${joinDetails(formatDistance(miles), remainingTime)}`
    const restoration = useLocalMutation((database) => restoreRecord(database, entity, id), {
        onError: useErrorDialog(),
        onSuccess() {
            playHaptic('success')
            onRestored(title)
        },
    })

    return (
        <Row
            icon={ENTITY_ICONS[entity]}
            title={title}
            subtitle={subtitle}
            action={
                <Button
                    variant="plain"
                    isCompact
                    label={t('recentlyDeleted.restore')}
                    accessibilityLabel={t('recentlyDeleted.restoreLabel', { title })}
                    disabled={restoration.isPending}
                    onPress={restoration.mutate}
                />
            }
        />
    )
}
