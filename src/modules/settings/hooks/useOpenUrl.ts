import { Linking } from 'react-native'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'

/** Returns a function that opens `url` in the browser, and reports a failure in a dialog. */
export function useOpenUrl(): (url: string) => void {
    const showError = useErrorDialog()
    return (url) => void Linking.openURL(url).catch(showError)
}
