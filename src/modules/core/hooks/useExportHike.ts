import { useTranslation } from 'react-i18next'
import { listDayLogsForExport } from '@/db/queries/history'
import { createExportFileName, exportDayLogs } from '@/domain/csv/exportDayLogs'
import type { Hike } from '@/domain/records'
import { useConfirm } from '../components/ConfirmProvider'
import { useAccount } from '../session/useAccount'
import { useAdapters } from '../session/useAdapters'
import { useErrorDialog } from './useErrorDialog'

/** Returns a function that opens the share sheet with the hike's CSV file, or a dialog that says why it cannot. */
export function useExportHike(): (hike: Pick<Hike, 'id' | 'name'>) => Promise<void> {
    const { t } = useTranslation(['transfer', 'common'])
    const { database } = useAccount()
    const { documents } = useAdapters()
    const confirm = useConfirm()
    const showError = useErrorDialog()

    return async (hike) => {
        try {
            const dayLogs = await listDayLogsForExport(database, hike.id)
            if (dayLogs.length === 0) {
                await confirm({
                    title: t('export.emptyTitle'),
                    message: t('export.emptyMessage'),
                    confirmLabel: t('common:actions.ok'),
                    cancelLabel: null,
                })
                return
            }
            const name = createExportFileName(hike.name)
            await documents.shareFile({ name, mimeType: 'text/csv', text: exportDayLogs(dayLogs) })
        } catch (error) {
            showError(error)
        }
    }
}
