import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import type { PhotoAttachment } from '@/domain/records'
import { Card } from '@/modules/core/components/Card'
import { IconTile } from '@/modules/core/components/IconTile'
import { PhotoImage } from '@/modules/core/components/PhotoImage'
import { Text } from '@/modules/core/components/Text'
import { SinglePhotoButtons } from '@/modules/core/editing/SinglePhotoButtons'
import type { PhotoPicker } from '@/modules/core/editing/usePhotoPicker'

type Props = { photo: PhotoAttachment | undefined; picker: PhotoPicker; onRemove: () => void }

export function GhostPhotoField({ photo, picker, onRemove }: Props) {
    const { t } = useTranslation('ghosts')
    return (
        <Card>
            {photo ? (
                <PhotoImage
                    photo={photo}
                    size="full"
                    label={t('photo')}
                    style={[styles.photo, { aspectRatio: photo.width / photo.height }]}
                />
            ) : (
                <View style={styles.placeholder}>
                    <IconTile name="ghost-outline" size={64} />
                    <Text variant="callout" color="textSecondary" align="center">
                        {t('photoHint')}
                    </Text>
                </View>
            )}
            <SinglePhotoButtons picker={picker} hasPhoto={photo !== undefined} onRemove={onRemove} />
        </Card>
    )
}

const styles = StyleSheet.create({
    photo: { width: '100%', borderRadius: radii.sm },
    placeholder: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
})
