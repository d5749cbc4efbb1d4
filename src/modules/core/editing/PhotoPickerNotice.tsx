import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { Notice } from '../components/Notice'
import { describeError } from '../formatting/describeError'
import type { PhotoPicker } from './usePhotoPicker'

/** Explains a denied permission or a failed import, and renders nothing otherwise. */
export function PhotoPickerNotice({ picker }: { picker: PhotoPicker }) {
    const { t } = useTranslation(['dayLogs', 'common'])
    if (picker.error) {
        return <Notice tone="danger" title={t('photoPicker.failed')} message={describeError(picker.error)} />
    }
    if (!picker.deniedSource) return null
    return (
        <Notice
            tone="pending"
            icon={picker.deniedSource === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
            message={t(`photoPicker.denied.${picker.deniedSource}`)}
            action={{ label: t('common:actions.openSettings'), onPress: () => Linking.openSettings() }}
        />
    )
}
