import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { backgroundTask, defineBackgroundTask } from '../backgroundTask'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(),
}))

function defineAndGetTask(runTask: () => Promise<boolean>) {
    defineBackgroundTask(runTask)
    const [name, execute] = jest.mocked(defineTask).mock.lastCall as unknown as [string, () => Promise<unknown>]
    return { name, execute }
}

it('registers the defined task at a 15-minute interval', async () => {
    const { name } = defineAndGetTask(jest.fn())
    await backgroundTask.register()
    expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 })
})

it.each([
    [true, BackgroundTaskResult.Success],
    [false, BackgroundTaskResult.Failed],
])('maps the task outcome %s to its result', async (hasSucceeded, expected) => {
    const { execute } = defineAndGetTask(async () => hasSucceeded)
    expect(await execute()).toBe(expected)
})

it('reports failure when the task rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    const { execute } = defineAndGetTask(() => Promise.reject(new Error('Keychain is locked')))
    expect(await execute()).toBe(BackgroundTaskResult.Failed)
})
