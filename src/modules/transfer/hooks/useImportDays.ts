import { useState } from 'react'
import { addDayLogs } from '@/db/repositories/dayLogs'
import type { CsvDayLog } from '@/domain/csv/types'
import { playHaptic } from '@/modules/core/haptics'
import { useOfferActivation } from '@/modules/core/hooks/useOfferActivation'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'

export type DayImport = {
    start: (dayLogs: readonly CsvDayLog[]) => void
    status: 'idle' | 'pending' | 'success' | 'error'
    writtenCount: number
    totalCount: number
    error: Error | null
}

export function useImportDays(hikeId: string): DayImport {
    const offerActivation = useOfferActivation()
    const [writtenCount, setWrittenCount] = useState(0)
    const { mutate, status, variables, error } = useLocalMutation(
        (database, dayLogs: readonly CsvDayLog[]) => addDayLogs(database, hikeId, dayLogs, setWrittenCount),
        {
            onMutate: () => setWrittenCount(0),
            onSuccess({ blockingActiveHike }) {
                playHaptic('success')
                void offerActivation(hikeId, blockingActiveHike)
            },
        }
    )
    return { start: mutate, status, writtenCount, totalCount: variables?.length ?? 0, error }
}
