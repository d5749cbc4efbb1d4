import { setStringAsync } from 'expo-clipboard'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Share, StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { unwrapResponse } from '@/data/api/client'
import { Button } from '@/modules/core/components/Button'
import { Card } from '@/modules/core/components/Card'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { Icon, type IconName } from '@/modules/core/components/Icon'
import { type MenuItem, OverflowMenu } from '@/modules/core/components/OverflowMenu'
import { Pill } from '@/modules/core/components/Pill'
import { Text } from '@/modules/core/components/Text'
import { formatDate, formatTimeAgo } from '@/modules/core/formatting/dates'
import { playHaptic } from '@/modules/core/haptics'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useServerMutation } from '@/modules/core/session/useServerMutation'
import { useToday } from '@/modules/core/session/useToday'
import { useOpenUrl } from '../hooks/useOpenUrl'
import type { ShareLink } from '../hooks/useShareLinks'

const COPIED_FEEDBACK_MS = 2000

export function ShareLinkCard({ link }: { link: ShareLink }) {
    const { t } = useTranslation('settings')
    const today = useToday()
    const { label, expiresOn, isExpired, lastOpenedAt } = link
    const expiryText = expiresOn
        ? t(isExpired ? 'shareLinks.expiredOn' : 'shareLinks.expiresOn', { date: formatDate(expiresOn, today) })
        : t('shareLinks.neverExpires')
    const lastOpenedText = lastOpenedAt
        ? t('shareLinks.lastOpened', { time: formatTimeAgo(lastOpenedAt) })
        : t('shareLinks.neverOpened')

    return (
        <Card>
            <View style={styles.header}>
                <Text variant="headline" role="heading" style={styles.fill}>
                    {label}
                </Text>
                {isExpired && <Pill label={t('shareLinks.expired')} />}
                <View style={styles.menu}>
                    <LinkMenu link={link} />
                </View>
            </View>
            <View style={styles.details}>
                <Detail
                    icon={link.includesJournal ? 'notebook-outline' : 'map-marker-path'}
                    text={t(link.includesJournal ? 'shareLinks.withJournal' : 'shareLinks.withoutJournal')}
                />
                <Detail icon="calendar-outline" text={expiryText} />
                <Detail icon="eye-outline" text={lastOpenedText} />
            </View>
            {!isExpired && <SendButtons link={link} />}
        </Card>
    )
}

function Detail({ icon, text }: { icon: IconName; text: string }) {
    return (
        <View style={styles.detail}>
            <Icon name={icon} size={18} color="textSecondary" />
            <Text variant="callout" color="textSecondary" style={styles.fill}>
                {text}
            </Text>
        </View>
    )
}

function SendButtons({ link: { label, url } }: { link: ShareLink }) {
    const { t } = useTranslation('settings')
    const showError = useErrorDialog()
    const [isCopied, setIsCopied] = useState(false)

    useEffect(() => {
        if (!isCopied) return
        const timeout = setTimeout(() => setIsCopied(false), COPIED_FEEDBACK_MS)
        return () => clearTimeout(timeout)
    }, [isCopied])

    async function copyUrl() {
        setIsCopied(await setStringAsync(url))
        playHaptic('light')
    }

    return (
        <View style={styles.buttons}>
            <Button
                variant="secondary"
                isCompact
                icon={isCopied ? 'check' : 'content-copy'}
                label={t(isCopied ? 'shareLinks.copied' : 'shareLinks.copy')}
                accessibilityLabel={isCopied ? undefined : t('shareLinks.copyLabel', { label })}
                onPress={() => copyUrl().catch(showError)}
                style={styles.fill}
            />
            <Button
                variant="secondary"
                isCompact
                icon="share-variant-outline"
                label={t('shareLinks.share')}
                accessibilityLabel={t('shareLinks.shareLabel', { label })}
                onPress={() => Share.share({ message: t('shareLinks.shareMessage', { url }) }).catch(showError)}
                style={styles.fill}
            />
        </View>
    )
}

function LinkMenu({ link: { id, label, url } }: { link: ShareLink }) {
    const { t } = useTranslation(['settings', 'common'])
    const confirm = useConfirm()
    const openUrl = useOpenUrl()
    const isOnline = useIsOnline()
    const revocation = useServerMutation(
        (api) => unwrapResponse(api.DELETE('/share-links/{linkId}', { params: { path: { linkId: id } } })),
        { onError: useErrorDialog() }
    )

    async function confirmRevocation() {
        const isConfirmed = await confirm({
            title: t('shareLinks.revokeTitle'),
            message: t('shareLinks.revokeMessage', { label }),
            confirmLabel: t('shareLinks.revoke'),
            isDestructive: true,
        })
        if (isConfirmed) revocation.mutate()
    }

    const items: MenuItem[] = [
        { label: t('shareLinks.open'), icon: 'open-in-new', onPress: () => openUrl(url) },
        {
            label: t('common:actions.edit'),
            icon: 'pencil-outline',
            onPress: () => router.navigate({ pathname: '/account/share-link-editor', params: { linkId: id } }),
        },
        { label: t('shareLinks.revoke'), icon: 'link-variant-off', isDestructive: true, onPress: confirmRevocation },
    ]
    const availability = isOnline
        ? { disabled: revocation.isPending }
        : { disabled: true, description: t('needsConnection') }

    return (
        <OverflowMenu
            title={label}
            label={t('shareLinks.moreLabel', { label })}
            items={items.map((item) => ({ ...item, ...availability }))}
        />
    )
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    menu: { margin: -spacing.md, marginLeft: 0, alignSelf: 'flex-start' },
    details: { gap: 6 },
    detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    buttons: { flexDirection: 'row', gap: spacing.sm },
    fill: { flex: 1 },
})
