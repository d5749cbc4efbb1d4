export const TEST_START_TIME = '2026-05-20T18:00:00.000Z'

export interface TestClock {
    getCurrentTime: () => Date
    setTime: (timestamp: string) => void
    advance: (milliseconds: number) => void
}

export function createTestClock(startTime = TEST_START_TIME): TestClock {
    let time = Date.parse(startTime)
    return {
        getCurrentTime: () => new Date(time),
        setTime: (timestamp) => {
            time = Date.parse(timestamp)
        },
        advance: (milliseconds) => {
            time += milliseconds
        },
    }
}
