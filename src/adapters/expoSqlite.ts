import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import type { SqliteAdapter } from './sqlite'

export const expoSqlite: SqliteAdapter = {
    async open(name) {
        const database = await openDatabaseAsync(name)
        return {
            exec: (sql) => database.execAsync(sql),
            run: (sql, parameters) => database.runAsync(sql, parameters),
            getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
            close: () => database.closeAsync(),
        }
    },
    delete: (name) => deleteDatabaseAsync(name),
}
