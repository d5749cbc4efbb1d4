import type { Page } from '@playwright/test'

/** Until the next restart, gives each SQL statement that contains `sqlFragment` the `outcome`. */
export function interceptSql(page: Page, sqlFragment: string, outcome: 'error' | 'diskFull' | 'pending') {
    return page.evaluate(
        (options) => {
            const { postMessage } = Worker.prototype
            Worker.prototype.postMessage = function (message) {
                if (message.data?.source?.includes(options.sqlFragment)) {
                    if (options.outcome === 'pending') return
                    // SQLite repeats the name of the missing column in its error message.
                    message.data.source =
                        options.outcome === 'diskFull' ? 'SELECT [database or disk is full]' : 'SELECT missingColumn'
                }
                postMessage.call(this, message)
            }
        },
        { sqlFragment, outcome }
    )
}
