import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import type { ImportPlan } from '@/domain/csv/planImport'
import { sumMiles } from '@/domain/distance'
import { Button } from '@/modules/core/components/Button'
import { Card } from '@/modules/core/components/Card'
import { HeadlineFigure } from '@/modules/core/components/Figures'
import { IconTile } from '@/modules/core/components/IconTile'
import { Notice } from '@/modules/core/components/Notice'
import { Text } from '@/modules/core/components/Text'
import { formatDate } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useDistanceFormat } from '@/modules/core/hooks/useDistanceFormat'

type Props = { fileName: string; plan: ImportPlan; onPickFile: () => void }

export function ImportSummary({ fileName, plan, onPickFile }: Props) {
    const { t } = useTranslation('transfer')
    const { formatDistance } = useDistanceFormat()
    const { dayLogs, missingColumn, zeroStartRowNumber } = plan
    const firstDate = dayLogs[0]?.date
    const lastDate = dayLogs.at(-1)?.date
    const alreadyLoggedCount = plan.skippedRows.filter((row) => row.reason === 'alreadyLogged').length

    return (
        <>
            <Card>
                <View style={styles.file}>
                    <IconTile name="file-table-outline" />
                    <Text variant="bodyMedium" numberOfLines={2} style={styles.fileName}>
                        {fileName}
                    </Text>
                    <Button
                        variant="plain"
                        isCompact
                        label={t('changeFile')}
                        accessibilityLabel={t('chooseAnotherFile')}
                        onPress={onPickFile}
                        style={styles.change}
                    />
                </View>
                {firstDate && lastDate && (
                    <View>
                        <HeadlineFigure
                            value={t('summary.count', { count: dayLogs.length })}
                            label={t('summary.days', { count: dayLogs.length })}
                        />
                        <Text variant="callout" color="textSecondary">
                            {joinDetails(
                                formatDistance(sumMiles(dayLogs.map((dayLog) => dayLog.miles))),
                                firstDate === lastDate
                                    ? formatDate(firstDate)
                                    : t('summary.dateRange', {
                                          first: formatDate(firstDate, lastDate),
                                          last: formatDate(lastDate),
                                      })
                            )}
                        </Text>
                    </View>
                )}
            </Card>
            {missingColumn && <Notice tone="pending" message={t(`missingColumn.${missingColumn}`)} />}
            {alreadyLoggedCount > 0 && <Notice message={t('alreadyLogged', { count: alreadyLoggedCount })} />}
            {zeroStartRowNumber !== null && <Notice message={t('zeroStart', { rowNumber: zeroStartRowNumber })} />}
        </>
    )
}

const styles = StyleSheet.create({
    file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -spacing.xs },
    fileName: { flex: 1 },
    change: { marginRight: -spacing.lg },
})
