import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { listLoggedDates } from '@/db/queries/history'
import { getRecord } from '@/db/readRecords'
import { Button } from '@/modules/core/components/Button'
import { QueryState } from '@/modules/core/components/QueryState'
import { ScrollScreen } from '@/modules/core/components/ScrollScreen'
import { useLocalQuery } from '@/modules/core/session/useLocalQuery'
import { ImportIntro } from '../components/ImportIntro'
import { ImportReview } from '../components/ImportReview'
import { useCsvFile } from '../hooks/useCsvFile'

export function ImportScreen() {
    const { t } = useTranslation('transfer')
    const { hikeId } = useLocalSearchParams<{ hikeId: string }>()
    const { file, pickFile, isReading, errorMessage } = useCsvFile()
    const target = useLocalQuery(['importTarget', hikeId], async (database) => ({
        hikeId,
        startDate: (await getRecord(database, 'hike', hikeId)).startDate,
        loggedDates: (await listLoggedDates(database, hikeId)).map(({ date }) => date),
    }))

    if (file && target.data)
        return <ImportReview key={file.id} file={file} target={target.data} onPickFile={pickFile} />

    const pickButton = (
        <Button label={t('chooseFile')} icon="file-upload-outline" isLoading={isReading} onPress={pickFile} />
    )
    return (
        <ScrollScreen title={t('title')} footer={target.data && pickButton}>
            <QueryState query={target} isInline>
                {() => <ImportIntro errorMessage={errorMessage} />}
            </QueryState>
        </ScrollScreen>
    )
}
