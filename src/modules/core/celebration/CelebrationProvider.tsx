import { createContext, type PropsWithChildren, use, useCallback, useState } from 'react'
import { playHaptic } from '../haptics'
import { type Achievement, findAchievement, type WriteOutcome } from './achievement'
import { CelebrationOverlay } from './CelebrationOverlay'

type Celebrate = (outcome: WriteOutcome) => void

const CelebrationContext = createContext<Celebrate | null>(null)

/** Shows a celebration above all screens, so that it outlives the editor that caused it. */
export function CelebrationProvider({ children }: PropsWithChildren) {
    const [achievement, setAchievement] = useState<Achievement | null>(null)

    const celebrate = useCallback<Celebrate>((outcome) => {
        const nextAchievement = findAchievement(outcome)
        if (nextAchievement === null) return
        playHaptic('success')
        setAchievement(nextAchievement)
    }, [])

    return (
        <CelebrationContext value={celebrate}>
            {children}
            {achievement && <CelebrationOverlay achievement={achievement} onClose={() => setAchievement(null)} />}
        </CelebrationContext>
    )
}

/** Returns a function to call with the result of any write. It does nothing unless the write is an achievement. */
export function useCelebrate(): Celebrate {
    const celebrate = use(CelebrationContext)
    if (!celebrate) throw new Error('useCelebrate requires a CelebrationProvider ancestor')
    return celebrate
}
