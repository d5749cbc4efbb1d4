import type { DashboardHiker, HikerProfile, HikerSummary, MapHiker, MapPing } from '@/data/api/socialTypes'
import { createId } from '@/domain/ids'
import { createJsonResponse, InMemoryServer } from './inMemoryServer/inMemoryServer'
import { TEST_START_TIME } from './testClock'

type AnyHiker = HikerSummary & MapHiker & DashboardHiker & HikerProfile

/** A followed hiker named Sparrow, with the fields of every response that lists hikers. */
export function buildHiker(fields: Partial<AnyHiker> = {}): AnyHiker {
    return {
        userId: createId(),
        trailName: 'Sparrow',
        avatarPhotoId: null,
        isFollowing: true,
        isTramily: false,
        followsMe: false,
        markedMeTramily: false,
        isBlocked: false,
        isProgressVisible: true,
        todayMiles: null,
        activeHike: null,
        latestPing: null,
        progress: null,
        ...fields,
    }
}

export function buildPing({ userId }: { userId: string }, { hoursAgo = 1, lat = 36.6, lng = -81.8 } = {}): MapPing {
    const recordedAt = new Date(Date.parse(TEST_START_TIME) - hoursAgo * 3_600_000).toISOString()
    return { id: createId(), userId, lat, lng, recordedAt, isLatest: false }
}

/** A server whose lists return `data`, which a test can change between requests. It accepts pings. */
export function createSocialServer(data: { hikers?: AnyHiker[]; pings?: MapPing[] } = {}): InMemoryServer {
    const server = new InMemoryServer()
    for (const path of ['/pings', '/dashboard', '/follows', '/followers', '/hikers']) {
        server.handlers.set(`GET ${path}`, () => createJsonResponse({ hikers: [], pings: [], ...data }))
    }
    server.handlers.set('POST /pings/batch', () => createJsonResponse({ ids: [] }, 201))
    return server
}
