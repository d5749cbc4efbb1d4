import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { Button } from '../components/Button'
import { IconButton } from '../components/IconButton'
import { PhotoPickerNotice } from './PhotoPickerNotice'
import type { PhotoPicker } from './usePhotoPicker'

type Props = { picker: PhotoPicker; hasPhoto: boolean; onRemove: () => void }

/** Takes, chooses or removes the only photo of a record. */
export function SinglePhotoButtons({ picker, hasPhoto, onRemove }: Props) {
    const { t } = useTranslation('people')
    const sharedProps = {
        isCompact: true,
        variant: 'secondary',
        disabled: picker.isBusy,
        style: styles.button,
    } as const
    return (
        <>
            <PhotoPickerNotice picker={picker} />
            <View style={styles.row}>
                <Button
                    {...sharedProps}
                    icon="camera-outline"
                    label={t('photo.camera')}
                    onPress={() => picker.pickPhotos('camera')}
                />
                <Button
                    {...sharedProps}
                    icon="image-outline"
                    label={t('photo.library')}
                    onPress={() => picker.pickPhotos('library')}
                />
                {hasPhoto && (
                    <IconButton icon="trash-can-outline" color="danger" label={t('photo.remove')} onPress={onRemove} />
                )}
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: spacing.sm },
})
