// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values'
import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { AppRoot } from '@/AppRoot'
import { createNativeAdapters } from '@/adapters/native'
import { defineBackgroundTask } from '@/adapters/native/backgroundTask'
import { createAccountManager } from '@/data/account/accountManager'

const adapters = createNativeAdapters()
const accountManager = createAccountManager(adapters)

defineBackgroundTask(accountManager.syncInBackground)
preventAutoHideAsync().catch(console.warn)
registerRootComponent(() => <AppRoot adapters={adapters} accountManager={accountManager} />)
