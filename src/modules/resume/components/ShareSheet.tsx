import { setStringAsync } from 'expo-clipboard'
import { type Href, router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Share } from 'react-native'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'
import { Sheet } from '@/modules/core/components/Sheet'
import { Text } from '@/modules/core/components/Text'
import { playHaptic } from '@/modules/core/haptics'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { usePublicPageUrl } from '@/modules/core/hooks/usePublicPageUrl'
import { usePrivacy } from '@/modules/core/session/usePrivacy'

export function ShareSheet({ onClose }: { onClose: () => void }) {
    const { t } = useTranslation('resume')
    const isPublic = usePrivacy().profileVisibility === 'public'
    const url = usePublicPageUrl()
    const showError = useErrorDialog()
    const [isCopied, setIsCopied] = useState(false)

    function shareUrl() {
        onClose()
        Share.share({ message: url }).catch(showError)
    }

    function copyUrl() {
        playHaptic('light')
        setStringAsync(url).then(setIsCopied, showError)
    }

    function navigateTo(href: Href) {
        onClose()
        router.navigate(href)
    }

    return (
        <Sheet isOpen title={t('share.title')} onClose={onClose}>
            {isPublic ? (
                <Group footer={url}>
                    <Row icon="share-variant-outline" title={t('share.publicPage')} onPress={shareUrl} />
                    <Row
                        icon={isCopied ? 'check' : 'content-copy'}
                        title={t(isCopied ? 'share.copied' : 'share.copy')}
                        onPress={copyUrl}
                    />
                </Group>
            ) : (
                <Text variant="callout" color="textSecondary">
                    {t('share.privateMessage')}
                </Text>
            )}
            <Group>
                <Row
                    icon="link-variant"
                    title={t('share.shareLinks')}
                    subtitle={t('share.shareLinksDescription')}
                    hasChevron
                    onPress={() => navigateTo('/account/share-links')}
                />
                {!isPublic && (
                    <Row
                        icon="earth"
                        title={t('share.visibility')}
                        subtitle={t('share.visibilityDescription')}
                        hasChevron
                        onPress={() => navigateTo('/settings')}
                    />
                )}
            </Group>
        </Sheet>
    )
}
