import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { PhotoAttachment } from '@/domain/records'
import { MAX_PHOTOS_PER_DAY } from '@/domain/schemas'
import { getDayNumber, getFirstDate } from '@/domain/statistics'
import { Button } from '@/modules/core/components/Button'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { useDraft } from '@/modules/core/editing/useDraft'
import { usePhotoPicker } from '@/modules/core/editing/usePhotoPicker'
import { useDayLogActions } from '../hooks/useDayLogActions'
import { useDayLogForm } from '../hooks/useDayLogForm'
import type { EditorSource } from '../loadEditorSource'
import { ConflictCopies } from './ConflictCopies'
import { DetailFields } from './DetailFields'
import { DistanceCard } from './DistanceCard'
import { EditorNotices } from './EditorNotices'
import { NotesField } from './NotesField'
import { PhotoTiles } from './PhotoTiles'

export function DayLogEditor({ source }: { source: EditorSource }) {
    const { t } = useTranslation('dayLogs')
    const router = useRouter()
    const { dayLogId, draftKey, saved } = source
    const initial = source.draft ?? saved
    const form = useDayLogForm(source)
    const { values } = form
    const [photos, setPhotos] = useState(initial.photos)
    const draft = useDraft({ key: draftKey, saved, current: { values, photos, baseUpdatedAt: initial.baseUpdatedAt } })
    const actions = useDayLogActions({ source, form, photos, draft })
    const picker = usePhotoPicker({
        selectionLimit: MAX_PHOTOS_PER_DAY - photos.length,
        onPicked: (photo) => setPhotos((currentPhotos) => [...currentPhotos, photo]),
        recovery: { draft, editorHref: `/day-editor?hikeId=${source.original.hikeId}&dayLogId=${dayLogId}` },
    })
    const dayNumber = getDayNumber(getFirstDate(source.firstDate, values.date) ?? values.date, values.date)
    // A blank log needs one number: where the day ended if its start is known, else the distance.
    const isBlank = source.isNew && !source.draft
    const hasStartMarker = initial.values.startMarker !== ''

    async function openPhoto({ id }: PhotoAttachment) {
        await draft.flush()
        router.navigate({ pathname: '/photo-viewer', params: { draftKey, dayLogId, photoId: id } })
    }

    function removePhoto({ id }: PhotoAttachment) {
        setPhotos(photos.filter((photo) => photo.id !== id))
        const isSaved = saved.photos.some((photo) => photo.id === id)
        if (isSaved) form.updateValues({ removedPhotoIds: [...values.removedPhotoIds, id] })
    }

    return (
        <FormScreen
            title={t('editor.title', { dayNumber })}
            onCancel={actions.cancelEditing}
            error={actions.errorMessage}
            primaryAction={{
                label: t('editor.save'),
                onPress: actions.saveDay,
                isLoading: actions.isSaving,
                disabled: picker.isBusy,
            }}
        >
            <EditorNotices source={source} draft={draft} />
            <DistanceCard form={form} autoFocus={isBlank && !hasStartMarker} />
            <DetailFields form={form} source={source} autoFocusEndMarker={isBlank && hasStartMarker} />
            <NotesField form={form} />
            <ConflictCopies form={form} dayLogId={dayLogId} />
            <PhotoTiles photos={photos} picker={picker} onOpen={openPhoto} onRemove={removePhoto} />
            {!source.isNew && (
                <Button
                    variant="plainDanger"
                    icon="trash-can-outline"
                    label={t('delete.action')}
                    onPress={actions.deleteDay}
                />
            )}
        </FormScreen>
    )
}
