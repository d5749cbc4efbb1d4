import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { listConflictCopies } from '@/db/repositories/conflictCopies'
import { Button } from '@/modules/core/components/Button'
import { Card } from '@/modules/core/components/Card'
import { Icon } from '@/modules/core/components/Icon'
import { Text } from '@/modules/core/components/Text'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import { mergeNotes } from '../dayLogForm'
import type { DayLogForm } from '../hooks/useDayLogForm'

type Props = { form: DayLogForm; dayLogId: string }

/** Offers each text that lost a concurrent edit. A choice takes effect when the day is saved. */
export function ConflictCopies({ form, dayLogId }: Props) {
    const { t } = useTranslation('dayLogs')
    const { colors } = useTheme()
    const { notes, resolvedConflictCopyIds } = form.values
    const copies = useLocalQuery(['conflictCopies', dayLogId], (database) => listConflictCopies(database, dayLogId))
    const copy = copies.data?.find(({ id }) => !resolvedConflictCopyIds.includes(id))
    if (!copy) return null

    const keepNotes = (keptNotes: string) =>
        form.updateValues({ notes: keptNotes, resolvedConflictCopyIds: [...resolvedConflictCopyIds, copy.id] })

    return (
        <Card>
            <View style={styles.heading}>
                <Icon name="cellphone-link" size={20} color="pending" />
                <Text variant="bodyStrong" role="heading" style={styles.title}>
                    {t('conflict.title')}
                </Text>
            </View>
            <Text variant="callout" color="textSecondary">
                {t('conflict.message')}
            </Text>
            <Text selectable style={[styles.copy, { backgroundColor: colors.pendingSoft }]}>
                {copy.notes}
            </Text>
            <View style={styles.actions}>
                <Button
                    variant="secondary"
                    isCompact
                    label={t('conflict.keepBoth')}
                    onPress={() => keepNotes(mergeNotes(notes, copy.notes))}
                />
                <Button
                    variant="neutral"
                    isCompact
                    label={t('conflict.keepCopy')}
                    onPress={() => keepNotes(copy.notes)}
                />
                <Button
                    variant="neutral"
                    isCompact
                    label={t('conflict.keepCurrent')}
                    onPress={() => keepNotes(notes)}
                />
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
    title: { flex: 1 },
    copy: { padding: spacing.md, borderRadius: radii.sm, overflow: 'hidden' },
    actions: { gap: spacing.sm },
})
