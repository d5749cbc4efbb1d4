import AsyncStorage from '@react-native-async-storage/async-storage'
import { userEvent, waitFor } from '@testing-library/react-native'
import { renderRouter, screen } from 'expo-router/testing-library'
import { TextInput } from 'react-native'
import type { Adapters } from '@/adapters/adapters'
import type { DatePickerProps } from '@/adapters/datePicker'
import type { Account } from '@/data/account/account'
import { createAccountManager } from '@/data/account/accountManager'
import { AppServices } from '@/modules/core/session/AppServices'
import { createFakeLocation } from './fakeLocation'
import { InMemoryServer, TEST_CREDENTIALS } from './inMemoryServer/inMemoryServer'
import { TEST_START_TIME } from './testClock'
import { createTestEnvironment, getOpenAccount, syncFully } from './testDevice'

interface RenderOptions {
    path?: string
    server?: InMemoryServer
    adapters?: Partial<Adapters>
    isOnline?: boolean
}

/** `fireEvent.changeText(screen.getByTestId('date-picker'), '2026-05-18')` selects a date. */
function TestDatePicker({ value, onSelect }: DatePickerProps) {
    return <TextInput testID="date-picker" value={value} onChangeText={onSelect} />
}

/** Creates a phone whose clock is Jest's, set to TEST_START_TIME. Nothing is rendered yet. */
function createPhone({ server = new InMemoryServer(), adapters: overrides }: RenderOptions) {
    jest.useFakeTimers()
    jest.setSystemTime(new Date(TEST_START_TIME))
    const defaults = {
        ...createTestEnvironment(server.fetch),
        getCurrentTime: () => new Date(),
        backgroundTask: { register: jest.fn(async () => undefined), unregister: jest.fn(async () => undefined) },
        DatePicker: TestDatePicker,
        documents: {
            pickTextFile: jest.fn().mockResolvedValue(null),
            shareFile: jest.fn().mockResolvedValue(undefined),
        },
        imagePicker: {
            takePhoto: jest.fn().mockResolvedValue({ status: 'picked', uris: ['file:///camera.jpg'] }),
            pickFromLibrary: jest.fn().mockResolvedValue({ status: 'picked', uris: ['file:///library.jpg'] }),
            getPendingUris: jest.fn().mockResolvedValue([]),
        },
        location: createFakeLocation(),
        MapView: null,
    }
    const adapters = Object.assign(defaults, overrides as object)
    return { server, adapters, accountManager: createAccountManager(adapters) }
}

async function renderRoutes(phone: ReturnType<typeof createPhone>, { path = '/', isOnline = true }: RenderOptions) {
    await AsyncStorage.clear()
    phone.adapters.connectivity.setConnected(isOnline)
    const router = renderRouter('./app', {
        initialUrl: path,
        wrapper: ({ children }) => <AppServices {...phone}>{children}</AppServices>,
    })
    await waitFor(() => expect(screen.queryAllByText(/./, { includeHiddenElements: true })).not.toHaveLength(0))
    return { ...phone, router, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) }
}

/** Renders the real routes, signed in and synced. `seed` runs first; its writes sync on mount unless offline. */
export async function renderApp<Seeded = undefined>(
    options: RenderOptions & { seed?: (account: Account) => Promise<Seeded>; getPath?: (seeded: Seeded) => string } = {}
) {
    const phone = createPhone(options)
    await phone.accountManager.signIn(TEST_CREDENTIALS)
    const account = getOpenAccount(phone.accountManager)
    await syncFully(account)
    const seeded = (await options.seed?.(account)) as Seeded
    const path = options.getPath?.(seeded) ?? options.path
    return { ...(await renderRoutes(phone, { ...options, path })), account, seeded }
}

export function renderSignedOutApp(options: RenderOptions = {}) {
    return renderRoutes(createPhone(options), options)
}
