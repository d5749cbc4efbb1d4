import { useTranslation } from 'react-i18next'
import { listDayLogsForExport } from '@/db/queries/history'
import { createExportFileName, exportDayLogs } from '@/domain/csv/exportDayLogs'
import type { Hike } from '@/domain/records'
import { useAccount } from '../session/useAccount'
import { useAdapters } from '../session/useAdapters'
import { useErrorDialog } from './useErrorDialog'
import { useMessageDialog } from './useMessageDialog'

/** Returns a function that opens the share sheet with the hike's CSV file, or a dialog that says why it cannot. */
export function useExportHike(): (hike: Pick<Hike, 'id' | 'name'>) => Promise<void> {
    const { t } = useTranslation('transfer')
    const { database } = useAccount()
    const { documents } = useAdapters()
    const showMessage = useMessageDialog()
    const showError = useErrorDialog()

    return async (hike) => {
        try {
            const dayLogs = await listDayLogsForExport(database, hike.id)
            if (dayLogs.length === 0) return showMessage(t('export.emptyTitle'), t('export.emptyMessage'))
            const name = createExportFileName(hike.name)
            await documents.shareFile({ name, mimeType: 'text/csv', text: exportDayLogs(dayLogs) })
        } catch (error) {
            showError(error)
        }
    }
}
