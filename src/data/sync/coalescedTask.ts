export interface CoalescedTask {
    /** Resolves after a run that started no earlier than this call. */
    request(): Promise<void>
    waitUntilIdle(): Promise<void>
}

/** Runs `task`, which must not reject, one run at a time. All requests during a run cause one further run. */
export function createCoalescedTask(task: () => Promise<void>): CoalescedTask {
    let activeRuns: Promise<void> | null = null
    let isRequested = false

    async function runWhileRequested(): Promise<void> {
        try {
            while (isRequested) {
                isRequested = false
                await task()
            }
        } finally {
            activeRuns = null
        }
    }

    return {
        request() {
            isRequested = true
            activeRuns ??= Promise.resolve().then(runWhileRequested)
            return activeRuns
        },
        waitUntilIdle: () => activeRuns ?? Promise.resolve(),
    }
}
