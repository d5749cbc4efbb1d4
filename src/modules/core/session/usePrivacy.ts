import { createContext, use } from 'react'
import type { Privacy } from '@/domain/records'

export const PrivacyContext = createContext<Privacy | null>(null)

export function usePrivacy(): Privacy {
    const privacy = use(PrivacyContext)
    if (!privacy) throw new Error('usePrivacy requires an AccountProvider ancestor')
    return privacy
}
