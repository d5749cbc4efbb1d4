import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { Group } from '@/modules/core/components/Group'
import { Text } from '@/modules/core/components/Text'

const COLUMN_WEIGHTS = [5, 3, 4]

export function ImportIntro({ errorMessage }: { errorMessage: string | null }) {
    const { t } = useTranslation('transfer')
    return (
        <>
            <View aria-live="polite">
                {errorMessage ? (
                    <EmptyState
                        icon="file-alert-outline"
                        tone="pending"
                        title={t('fileErrorTitle')}
                        message={errorMessage}
                    />
                ) : (
                    <EmptyState icon="table-arrow-down" title={t('intro.title')} message={t('intro.message')} />
                )}
            </View>
            <Group title={t('intro.exampleTitle')} footer={t('intro.exampleFooter')}>
                {t('intro.exampleRows', { returnObjects: true }).map((cells, rowIndex) => (
                    <View key={cells[0]} style={styles.row}>
                        {cells.map((cell, columnIndex) => (
                            <Text
                                key={cell}
                                variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                                style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
                            >
                                {cell}
                            </Text>
                        ))}
                    </View>
                ))}
            </Group>
        </>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
