import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { documents } from '../documents'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

it('returns the name, size and bytes of the picked file', async () => {
    const file = new File(Paths.cache, 'copy.csv')
    file.write('a,b')
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri: file.uri, name: 'Days.csv', lastModified: 0 }],
    })
    const picked = await documents.pickTextFile()
    expect(picked).toMatchObject({ name: 'Days.csv', sizeBytes: 3 })
    expect([...((await picked?.readBytes()) ?? [])]).toEqual([97, 44, 98])
})

it('returns null when the picker is canceled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
    expect(await documents.pickTextFile()).toBeNull()
})

it('shares the latest text when a file name is reused', async () => {
    await documents.shareFile({ name: 'hike.csv', mimeType: 'text/csv', text: 'first export' })
    await documents.shareFile({ name: 'hike.csv', mimeType: 'text/csv', text: 'second' })
    const sharedUri = jest.mocked(shareAsync).mock.lastCall?.[0] ?? ''
    expect(await new File(sharedUri).text()).toBe('second')
})
