import { signIn } from './steps/account'
import { DAMASCUS, enableSharing, GPS_DEVICE_OPTIONS, listVisiblePings } from './steps/tramily'
import { createHiker } from './support/api'
import { expect, test } from './support/test'

test('stores no ping during 30 minutes in the background', async ({ openDevice }) => {
    const hiker = await createHiker()
    const device = await openDevice(GPS_DEVICE_OPTIONS)
    // Two hours back, because the server clamps future times and keeps one ping per hour.
    await device.context.clock.install({ time: Date.now() - 2 * 3_600_000 })
    await signIn(device.page, hiker)
    await enableSharing(device.page)
    await expect.poll(() => listVisiblePings(hiker)).toHaveLength(1)
    const postedLatitudes: number[] = []
    device.page.on('request', (request) => {
        if (request.method() !== 'POST' || !request.url().includes('/pings')) return
        postedLatitudes.push(...request.postDataJSON().pings.map((ping: { lat: number }) => ping.lat))
    })

    await device.moveToBackground()
    for (const latitude of [36.7, 36.8, 36.9]) {
        await device.context.setGeolocation({ ...DAMASCUS, latitude })
        await device.context.clock.fastForward('10:00')
    }
    expect(await listVisiblePings(hiker)).toMatchObject([{ lat: DAMASCUS.latitude }])

    // A ping that had been queued in the background would be posted before this one.
    await device.context.setGeolocation({ ...DAMASCUS, latitude: 37 })
    await device.moveToForeground()
    await expect.poll(async () => (await listVisiblePings(hiker))[0].lat).toBe(37)
    expect(postedLatitudes).toEqual([37])
})
