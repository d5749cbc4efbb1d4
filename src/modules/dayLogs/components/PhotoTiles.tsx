import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { radii, sizes, spacing } from '@/constants/layout'
import type { PhotoAttachment } from '@/domain/records'
import { MAX_PHOTOS_PER_DAY } from '@/domain/schemas'
import { GroupTitle } from '@/modules/core/components/GroupLabels'
import { Icon } from '@/modules/core/components/Icon'
import { PhotoImage } from '@/modules/core/components/PhotoImage'
import { Text } from '@/modules/core/components/Text'
import { Touchable } from '@/modules/core/components/Touchable'
import { PhotoPickerNotice } from '@/modules/core/editing/PhotoPickerNotice'
import type { PhotoPicker } from '@/modules/core/editing/usePhotoPicker'
import { useIsLargeText } from '@/modules/core/hooks/useIsLargeText'
import { useTheme } from '@/modules/core/theme/ThemeProvider'

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' } as const
const REMOVE_BUTTON_SIZE = 32
const REMOVE_HIT_SLOP = (sizes.touchTarget - REMOVE_BUTTON_SIZE) / 2

type Props = {
    photos: readonly PhotoAttachment[]
    picker: PhotoPicker
    onOpen: (photo: PhotoAttachment) => void
    onRemove: (photo: PhotoAttachment) => void
}

export function PhotoTiles({ photos, picker, onOpen, onRemove }: Props) {
    const { t } = useTranslation('dayLogs')
    const { colors } = useTheme()
    const photoCount = photos.length
    const sources = picker.isBusy || photoCount >= MAX_PHOTOS_PER_DAY ? [] : (['camera', 'library'] as const)

    return (
        <View style={styles.section}>
            <PhotoPickerNotice picker={picker} />
            <View>
                <GroupTitle>
                    {photoCount > 0
                        ? t('photos.titleWithCount', { photoCount, limit: MAX_PHOTOS_PER_DAY })
                        : t('photos.title')}
                </GroupTitle>
                <View style={styles.grid}>
                    {photos.map((photo, index) => (
                        <Tile key={photo.id}>
                            <Touchable
                                aria-label={t('photos.open', { number: index + 1 })}
                                onPress={() => onOpen(photo)}
                                style={styles.fill}
                            >
                                <PhotoImage photo={photo} style={styles.fill} />
                            </Touchable>
                            <Touchable
                                aria-label={t('photos.remove', { number: index + 1 })}
                                onPress={() => onRemove(photo)}
                                hitSlop={REMOVE_HIT_SLOP}
                                style={styles.remove}
                            >
                                <View style={[styles.removeBadge, { backgroundColor: colors.scrim }]}>
                                    <Icon name="close" size={14} color="onHero" />
                                </View>
                            </Touchable>
                        </Tile>
                    ))}
                    {picker.isBusy && (
                        <Tile>
                            <ActivityIndicator
                                aria-label={t('photos.adding')}
                                color={colors.accent}
                                style={styles.fill}
                            />
                        </Tile>
                    )}
                    {sources.map((source) => (
                        <Tile key={source}>
                            <Touchable
                                aria-label={t(`photos.${source}`)}
                                onPress={() => picker.pickPhotos(source)}
                                style={styles.source}
                            >
                                <Icon name={SOURCE_ICONS[source]} color="accent" size={24} />
                                <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
                                    {t(`photos.${source}`)}
                                </Text>
                            </Touchable>
                        </Tile>
                    ))}
                </View>
            </View>
        </View>
    )
}

function Tile({ children }: PropsWithChildren) {
    const { colors } = useTheme()
    const width = useIsLargeText() ? '33.33%' : '25%'
    return (
        <View style={[styles.cell, { width }]}>
            <View style={[styles.tile, { backgroundColor: colors.surface }]}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    section: { gap: spacing.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { padding: spacing.xs },
    tile: { aspectRatio: 1, borderRadius: radii.sm },
    fill: { flex: 1, borderRadius: radii.sm },
    source: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    remove: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: REMOVE_BUTTON_SIZE,
        height: REMOVE_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    removeBadge: { padding: spacing.xs, borderRadius: radii.full },
})
