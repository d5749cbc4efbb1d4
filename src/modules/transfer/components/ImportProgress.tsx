import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { Button } from '@/modules/core/components/Button'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { ProgressBar } from '@/modules/core/components/ProgressBar'
import { ScrollScreen } from '@/modules/core/components/ScrollScreen'
import { Text } from '@/modules/core/components/Text'
import type { DayImport } from '../hooks/useImportDays'

export function ImportProgress({ status, writtenCount, totalCount }: DayImport) {
    const { t } = useTranslation(['transfer', 'common'])
    const router = useRouter()

    if (status === 'success') {
        return (
            <ScrollScreen title={t('title')} footer={<Button label={t('common:actions.done')} onPress={router.back} />}>
                <EmptyState icon="check" title={t('done.title', { count: totalCount })} message={t('done.message')} />
            </ScrollScreen>
        )
    }
    return (
        <ScrollScreen title={t('title')}>
            <View style={styles.progress}>
                <Text variant="headline" role="heading" align="center">
                    {t('progress.title')}
                </Text>
                <ProgressBar label={t('progress.title')} progress={writtenCount / totalCount} />
                <Text variant="callout" color="textSecondary" align="center" isTabular>
                    {t('progress.count', { writtenCount, totalCount })}
                </Text>
            </View>
        </ScrollScreen>
    )
}

const styles = StyleSheet.create({
    progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
})
