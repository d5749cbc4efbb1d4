import { deleteDatabaseAsync } from 'expo-sqlite'
import { expoSqlite } from '../expoSqlite'

const mockDatabase = { runAsync: jest.fn(), getAllAsync: jest.fn() }
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase, deleteDatabaseAsync: jest.fn() }))

it('binds parameters instead of interpolating them', async () => {
    const connection = await expoSqlite.open('account.db')
    await connection.run('DELETE FROM hikes WHERE name = ?', ["Moss's"])
    expect(mockDatabase.runAsync).toHaveBeenCalledWith('DELETE FROM hikes WHERE name = ?', ["Moss's"])
})

it('returns the rows of a query', async () => {
    mockDatabase.getAllAsync.mockResolvedValue([{ id: 1 }])
    const connection = await expoSqlite.open('account.db')
    expect(await connection.getAll('SELECT id FROM hikes', [])).toEqual([{ id: 1 }])
})

it('deletes a database by name', async () => {
    await expoSqlite.delete('account.db')
    expect(deleteDatabaseAsync).toHaveBeenCalledWith('account.db')
})
