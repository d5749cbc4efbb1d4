import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import type { UnsyncedItem } from '@/db/outbox/summary'
import { Button } from '@/modules/core/components/Button'
import { IconTile } from '@/modules/core/components/IconTile'
import { PhotoImage } from '@/modules/core/components/PhotoImage'
import { Row } from '@/modules/core/components/Row'
import { Text } from '@/modules/core/components/Text'
import { useAccount } from '@/modules/core/session/useAccount'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { describeFailure, describeUnsyncedItem, ENTITY_ICONS, getEditorHref } from '../describeUnsyncedItem'

export function UnsyncedItemRow({ item, today }: { item: UnsyncedItem; today: string }) {
    const { title, subtitle } = describeUnsyncedItem(item, today)
    const leading =
        item.entity === 'photoFile' && item.rejection?.code !== 'file_missing' ? (
            <PhotoImage photo={{ id: item.recordId }} style={styles.thumbnail} />
        ) : (
            <IconTile name={ENTITY_ICONS[item.entity]} tone={item.isFailed ? 'pending' : 'accent'} />
        )
    return (
        <>
            <Row title={title} subtitle={subtitle} leading={leading} numberOfLines={1} />
            {item.isFailed && <FailureDetails item={item} title={title} />}
        </>
    )
}

function FailureDetails({ item, title }: { item: UnsyncedItem; title: string }) {
    const { t } = useTranslation(['sync', 'common'])
    const { sync } = useAccount()
    const isOnline = useIsOnline()
    const editorHref = item.rejection && getEditorHref(item)
    return (
        <View style={styles.failure}>
            <Text variant="callout" color="pending">
                {describeFailure(item)}
            </Text>
            <View style={styles.buttons}>
                {editorHref && (
                    <Button
                        variant="secondary"
                        isCompact
                        icon="pencil-outline"
                        label={t('common:actions.edit')}
                        accessibilityLabel={t('editItem', { title })}
                        onPress={() => router.navigate(editorHref)}
                        style={styles.button}
                    />
                )}
                <Button
                    variant="secondary"
                    isCompact
                    icon="refresh"
                    label={t('common:actions.retry')}
                    accessibilityLabel={t('retryItem', { title })}
                    disabled={!isOnline}
                    onPress={sync.retryFailed}
                    style={styles.button}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    thumbnail: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: sizes.iconTile / 4 },
    failure: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    buttons: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1 },
})
