import { openTab, signIn } from './steps/account'
import {
    enableSharing,
    followHiker,
    GPS_DEVICE_OPTIONS,
    getEmptyMapMessage,
    getPins,
    listVisiblePings,
} from './steps/tramily'
import { createHiker } from './support/api'
import { expect, test } from './support/test'

for (const isFollowingBack of [true, false]) {
    test(`shows a tramily pin to a member who ${isFollowingBack ? 'follows' : 'does not follow'} its owner, and not to a follower`, async ({
        openDevice,
    }) => {
        const [owner, member, follower] = await Promise.all([createHiker(), createHiker(), createHiker()])
        await followHiker(owner, member, { isTramily: true })
        await followHiker(follower, owner)
        if (isFollowingBack) await followHiker(member, owner)
        const ownerDevice = await openDevice(GPS_DEVICE_OPTIONS)
        await signIn(ownerDevice.page, owner)
        await enableSharing(ownerDevice.page)
        await expect.poll(() => listVisiblePings(owner)).toHaveLength(1)

        const [memberDevice, followerDevice] = [await openDevice(), await openDevice()]
        await signIn(memberDevice.page, member)
        await openTab(memberDevice.page, 'Map')
        await signIn(followerDevice.page, follower)
        await openTab(followerDevice.page, 'Map')

        await expect(getPins(memberDevice.page, owner.trailName)).toBeVisible()
        await expect(getEmptyMapMessage(followerDevice.page)).toBeVisible()
        await expect(getPins(followerDevice.page)).toHaveCount(0)
    })
}
