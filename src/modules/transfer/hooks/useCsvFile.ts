import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { assertImportSize, CsvFileError, type CsvTable, readCsvTable } from '@/domain/csv/readTable'
import { createId } from '@/domain/ids'
import { describeError } from '@/modules/core/formatting/describeError'
import { useAdapters } from '@/modules/core/session/useAdapters'

/** `id` differs on each pick, even of the same file. */
export type CsvFile = { id: string; name: string; table: CsvTable }

type CsvFileState = { file: CsvFile | null; pickFile: () => void; isReading: boolean; errorMessage: string | null }

/** Picks and parses a CSV file. Canceling the picker keeps the current file. */
export function useCsvFile(): CsvFileState {
    const { t } = useTranslation('transfer')
    const { documents } = useAdapters()
    const [file, setFile] = useState<CsvFile | null>(null)
    const { mutate, isPending, error } = useMutation({
        async mutationFn() {
            const document = await documents.pickTextFile()
            if (!document) return
            assertImportSize(document.sizeBytes)
            setFile({ id: createId(), name: document.name, table: readCsvTable(await document.readBytes()) })
        },
        onError: () => setFile(null),
    })

    const errorMessage =
        error instanceof CsvFileError
            ? t(`fileErrors.${error.code}`, { rowNumber: error.rowNumber })
            : error && describeError(error)
    return { file, pickFile: mutate, isReading: isPending, errorMessage }
}
