import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { type ApiClient, unwrapResponse } from '@/data/api/client'
import { hasErrorCode } from '@/data/api/errors'
import { DateRow } from '@/modules/core/components/DateRow'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { FormTextField } from '@/modules/core/components/FormTextField'
import { Group } from '@/modules/core/components/Group'
import { Notice } from '@/modules/core/components/Notice'
import { SwitchRow } from '@/modules/core/components/SwitchRow'
import { describeError } from '@/modules/core/formatting/describeError'
import { playHaptic } from '@/modules/core/haptics'
import { useUnsavedChangesGuard } from '@/modules/core/hooks/useUnsavedChangesGuard'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { usePrivacy } from '@/modules/core/session/usePrivacy'
import { useServerMutation } from '@/modules/core/session/useServerMutation'
import { useToday } from '@/modules/core/session/useToday'
import type { ShareLink } from '../hooks/useShareLinks'
import { type ShareLinkValues, shareLinkSchema } from '../shareLinkSchema'
import { ConnectionNotice } from './ConnectionNotice'

function saveShareLink(api: ApiClient, body: ShareLinkValues, linkId: string | undefined): Promise<ShareLink> {
    if (linkId === undefined) return unwrapResponse(api.POST('/share-links', { body }))
    return unwrapResponse(api.PUT('/share-links/{linkId}', { params: { path: { linkId } }, body }))
}

export function ShareLinkForm({ link }: { link?: ShareLink }) {
    const { t } = useTranslation('settings')
    const today = useToday()
    const isOnline = useIsOnline()
    const { sharingEnabled } = usePrivacy()
    const { control, formState, handleSubmit, setError } = useForm<ShareLinkValues>({
        resolver: zodResolver(shareLinkSchema),
        defaultValues: {
            label: link?.label ?? '',
            expiresOn: link?.expiresOn ?? null,
            includesJournal: link?.includesJournal ?? false,
        },
    })
    const expiry = useController({ control, name: 'expiresOn' })
    const journal = useController({ control, name: 'includesJournal' }).field
    const allowRemoval = useUnsavedChangesGuard(formState.isDirty)
    const saveMutation = useServerMutation((api, values: ShareLinkValues) => saveShareLink(api, values, link?.id))

    const submit = handleSubmit(async (values) => {
        try {
            await saveMutation.mutateAsync(values)
        } catch (error) {
            const isExpiryRefused = hasErrorCode(error, 'validation_failed') && error.fields?.expiresOn
            if (isExpiryRefused) setError('expiresOn', { message: t('shareLinkEditor.expiryInPast') })
            else setError('root', { message: describeError(error) })
            return
        }
        playHaptic('success')
        allowRemoval()
        router.back()
    })

    const summary = [
        t('shareLinkEditor.summary'),
        t(journal.value ? 'shareLinkEditor.summaryWithJournal' : 'shareLinkEditor.summaryWithoutJournal'),
        t(sharingEnabled ? 'shareLinkEditor.summaryWithLocation' : 'shareLinkEditor.summaryWithoutLocation'),
    ].join('\n\n')

    return (
        <FormScreen
            title={t(link ? 'shareLinkEditor.editTitle' : 'shareLinkEditor.createTitle')}
            onCancel={router.back}
            error={formState.errors.root?.message}
            primaryAction={{
                label: t(link ? 'shareLinkEditor.save' : 'shareLinkEditor.create'),
                onPress: submit,
                isLoading: formState.isSubmitting,
                disabled: !isOnline,
            }}
        >
            <ConnectionNotice />
            <FormTextField
                control={control}
                name="label"
                label={t('shareLinkEditor.label')}
                placeholder={t('shareLinkEditor.labelPlaceholder')}
                hint={t('shareLinkEditor.labelHint')}
                returnKeyType="done"
            />
            <Group>
                <DateRow
                    label={t('shareLinkEditor.expiry')}
                    placeholder={t('shareLinks.neverExpires')}
                    value={expiry.field.value}
                    today={today}
                    minimumDate={today}
                    error={expiry.fieldState.error?.message}
                    onChange={expiry.field.onChange}
                    onClear={() => expiry.field.onChange(null)}
                />
                <SwitchRow
                    title={t('shareLinkEditor.journal')}
                    subtitle={t('shareLinkEditor.journalDescription')}
                    value={journal.value}
                    onChange={journal.onChange}
                />
            </Group>
            <Notice tone="accent" icon="eye-outline" title={t('shareLinkEditor.summaryTitle')} message={summary} />
        </FormScreen>
    )
}
