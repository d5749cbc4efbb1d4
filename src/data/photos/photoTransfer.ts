import { z } from 'zod'
import type { PhotoDirectory } from '@/adapters/photoFiles'
import { type AuthSession, checkSessionResponse, formatAuthorization } from '../api/client'
import { ConnectionError } from '../api/errors'
import { runWithStallTimeout } from '../api/stallTimeout'

export type PhotoSize = 'thumbnail' | 'full'

export interface PhotoTransfer {
    /** Resolves to the photo's remote key. */
    upload(photoId: string, path: string, onProgress: (fraction: number) => void): Promise<string>
    download(photoId: string, size: PhotoSize, path: string): Promise<void>
}

const uploadResponseSchema = z.object({ remoteKey: z.string() })

function parseRemoteKey(body: string): string {
    try {
        return uploadResponseSchema.parse(JSON.parse(body)).remoteKey
    } catch (error) {
        throw new ConnectionError('foreignResponse', error)
    }
}

export function createPhotoTransfer(apiUrl: string, session: AuthSession, directory: PhotoDirectory): PhotoTransfer {
    return {
        async upload(photoId, path, onProgress) {
            const { status, body } = await runWithStallTimeout([session.signal], ({ signal, reportProgress }) =>
                directory.upload(path, {
                    url: `${apiUrl}/media/${photoId}`,
                    headers: { Authorization: formatAuthorization(session) },
                    signal,
                    onProgress: (sentBytes, totalBytes) => {
                        // Progress counts bytes written to the socket's buffer, which can hold most of a photo.
                        reportProgress(sentBytes)
                        onProgress(totalBytes > 0 ? sentBytes / totalBytes : 0)
                    },
                })
            )
            checkSessionResponse(session, status, body)
            return parseRemoteKey(body)
        },
        download: (photoId, size, path) =>
            runWithStallTimeout([session.signal], ({ signal, reportProgress }) =>
                directory.download(path, {
                    url: `${apiUrl}/media/${photoId}?size=${size}`,
                    headers: { Authorization: formatAuthorization(session) },
                    signal,
                    onProgress: () => reportProgress(),
                })
            ),
    }
}
