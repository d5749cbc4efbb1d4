import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import type { BackgroundTaskAdapter } from '../backgroundTask'

const TASK_NAME = 'blazebook-sync'
/** The shortest interval that either operating system accepts. */
const MINIMUM_INTERVAL_MINUTES = 15

export const backgroundTask: BackgroundTaskAdapter = {
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => unregisterTaskAsync(TASK_NAME),
}

/** Must be called at module scope: the operating system runs the task without mounting a view. */
export function defineBackgroundTask(runTask: () => Promise<boolean>): void {
    defineTask(TASK_NAME, async () => {
        try {
            return (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed
        } catch (error) {
            console.warn(`Background task ${TASK_NAME} failed`, error)
            return BackgroundTaskResult.Failed
        }
    })
}
