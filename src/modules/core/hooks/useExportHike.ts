import { useTranslation } from 'react-i18next'
import { listDayLogsForExport } from '@/db/queries/history'
import { createExportFileName, exportDayLogs } from '@/domain/csv/exportDayLogs'
import type { Hike } from '@/domain/records'
import { useConfirm } from '../components/ConfirmProvider'
import { describeError } from '../formatting/describeError'
import { useAccount } from '../session/useAccount'
import { useAdapters } from '../session/useAdapters'

/** Returns a function that opens the share sheet with the hike's CSV file, or a dialog that says why it cannot. */
export function useExportHike(): (hike: Pick<Hike, 'id' | 'name'>) => Promise<void> {
    const { t } = useTranslation(['transfer', 'common'])
    const { database } = useAccount()
    const { documents } = useAdapters()
    const confirm = useConfirm()

    async function showMessage(title: string, message: string): Promise<void> {
        await confirm({ title, message, confirmLabel: t('common:actions.ok'), cancelLabel: null })
    }

    return async (hike) => {
        try {
            const dayLogs = await listDayLogsForExport(database, hike.id)
            if (dayLogs.length === 0) return showMessage(t('export.emptyTitle'), t('export.emptyMessage'))
            const name = createExportFileName(hike.name)
            await documents.shareFile({ name, mimeType: 'text/csv', text: exportDayLogs(dayLogs) })
        } catch (error) {
            await showMessage(t('export.failed'), describeError(error))
        }
    }
}
