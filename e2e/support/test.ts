import { type BrowserContextOptions, test as baseTest, expect } from '@playwright/test'
import { createDevice, type Device } from './device'

type Fixtures = {
    device: Device
    openDevice: (options?: BrowserContextOptions) => Promise<Device>
}

/** Provides phones, and fails a test in which the app throws an uncaught error. */
export const test = baseTest.extend<Fixtures>({
    openDevice: async ({ browser }, provide) => {
        const devices: Device[] = []
        await provide(async (options) => {
            const device = await createDevice(browser, options)
            devices.push(device)
            return device
        })
        await Promise.all(devices.map((device) => device.context.close()))
        expect(devices.flatMap((device) => device.uncaughtErrors)).toEqual([])
    },
    device: async ({ openDevice }, provide) => provide(await openDevice()),
})

export { expect }
