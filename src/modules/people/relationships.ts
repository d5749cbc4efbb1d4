import type { HikerSummary } from '@/data/api/socialTypes'

/** What the user did about `hiker`. */
export function getOutgoingRelationship(hiker: HikerSummary): 'tramily' | 'following' | 'none' {
    if (hiker.isTramily) return 'tramily'
    return hiker.isFollowing ? 'following' : 'none'
}

/** What `hiker` did about the user. */
export function getIncomingRelationship(hiker: HikerSummary): 'markedMe' | 'followsMe' | null {
    if (hiker.markedMeTramily) return 'markedMe'
    return hiker.followsMe ? 'followsMe' : null
}
