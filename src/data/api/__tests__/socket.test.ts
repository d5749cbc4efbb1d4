import { describe, expect, it, vi } from 'vitest'
import { fakeSockets } from '@/test/fakeSocket'
import { createTestAppState } from '@/test/testAdapters'
import { startSocketClient } from '../socket'

vi.mock('socket.io-client', () => import('@/test/fakeSocket'))

function startClient({ getToken = () => 'token' } = {}) {
    fakeSockets.length = 0
    const appState = createTestAppState()
    const stop = startSocketClient({
        apiUrl: 'https://api.test',
        appState,
        getToken,
        onConnect: vi.fn(),
        onRefetch: vi.fn(),
    })
    return { appState, stop }
}

describe('startSocketClient', () => {
    it('connects over WebSocket only', () => {
        startClient()

        expect(fakeSockets).toMatchObject([{ url: 'https://api.test', options: { transports: ['websocket'] } }])
    })

    it('authenticates with the token that is current on connection', () => {
        const getToken = vi.fn(() => 'first')
        const sendCredentials = vi.fn()
        startClient({ getToken })

        getToken.mockReturnValue('renewed')
        fakeSockets[0].options.auth(sendCredentials)

        expect(sendCredentials).toHaveBeenCalledWith({ token: 'renewed' })
    })

    it('disconnects in the background and connects again in the foreground', () => {
        const { appState } = startClient()

        appState.setForeground(false)
        appState.setForeground(true)

        expect(fakeSockets).toMatchObject([{ isOpen: false }, { isOpen: true }])
    })

    it('stays disconnected once stopped', () => {
        const { appState, stop } = startClient()

        stop()
        appState.setForeground(true)

        expect(fakeSockets).toMatchObject([{ isOpen: false }])
    })
})
