import { AppState, type AppStateStatus } from 'react-native'
import { appState } from '../appState'

function emitStatuses(...statuses: AppStateStatus[]) {
    const handler = jest.mocked(AppState.addEventListener).mock.lastCall?.[1]
    for (const status of statuses) handler?.(status)
}

it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
] as const)('maps the status %s to isForeground %s', (status, expected) => {
    AppState.currentState = status
    expect(appState.isForeground()).toBe(expected)
})

it('reports one change per transition through the inactive status', () => {
    AppState.currentState = 'active'
    const listener = jest.fn()
    appState.subscribe(listener)
    emitStatuses('inactive', 'background', 'active')
    expect(listener.mock.calls).toEqual([[false], [true]])
})
