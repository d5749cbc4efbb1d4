/** Schedules the sync that the operating system runs while the app is closed. Both calls are idempotent. */
export interface BackgroundTaskAdapter {
    register(): Promise<void>
    unregister(): Promise<void>
}
