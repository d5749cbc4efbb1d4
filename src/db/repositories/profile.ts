import type { PayloadInput, PhotoAttachment, Profile } from '@/domain/records'
import type { Database, Reader, Transaction } from '../database'
import { getRecord } from '../readRecords'
import { updateRecord } from '../writeRecords'
import { getDeviceSetting, writeDeviceSetting } from './deviceSettings'
import { replacePhoto } from './photos'

export type ProfileChanges = Pick<PayloadInput<'profile'>, 'bio' | 'statusMessage' | 'distanceUnit'> & {
    /** Null removes the avatar, and undefined keeps it. */
    avatar?: PhotoAttachment | null
}

export function getProfile(reader: Reader): Promise<Profile> {
    return getRecord(reader, 'profile', reader.userId)
}

export function updateProfile(database: Database, { avatar, ...changes }: ProfileChanges): Promise<void> {
    return database.transact(async (transaction) => {
        let { avatarPhotoId } = await getProfile(transaction)
        if (avatar !== undefined) {
            await replacePhoto(transaction, {}, avatarPhotoId, avatar)
            avatarPhotoId = avatar?.id ?? null
        }
        await updateRecord(transaction, 'profile', transaction.userId, { ...changes, avatarPhotoId })
    })
}

/** Stores a trail name that the server has accepted. */
export async function storeTrailName(database: Database, trailName: string): Promise<void> {
    await database.transact((transaction) => transaction.run('UPDATE profiles SET trailName = ?', [trailName]))
}

/** Acts only when this device's zone has changed, so that two phones in different zones do not alternate forever. */
export async function updateTimeZone(transaction: Transaction, timeZone: string): Promise<void> {
    if ((await getDeviceSetting(transaction, 'reportedTimeZone')) === timeZone) return
    await updateRecord(transaction, 'profile', transaction.userId, { timeZone })
    await writeDeviceSetting(transaction, 'reportedTimeZone', timeZone)
}
