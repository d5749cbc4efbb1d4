import { execFileSync, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'

const SERVER_DIRECTORY = path.resolve(__dirname, '../server')
const STARTUP_TIMEOUT_MS = 60_000

export interface ProductionServer {
    url: string
    databaseUrl: string
    /** Also removes the database, the photos and the Redis keys. */
    stop(): Promise<void>
}

/** Returns the address of the database `name` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
    const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///postgres')
    url.pathname = `/${name}`
    return url.href
}

async function waitUntilHealthy(url: string): Promise<void> {
    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS
    while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
        if (Date.now() > deadlineMs) throw new Error(`${url} was not healthy within ${STARTUP_TIMEOUT_MS} ms`)
        await delay(200)
    }
}

/** Runs the production entry point under gunicorn, on loopback, with a newly created database. */
export async function startProductionServer(port: number, workerCount = 1): Promise<ProductionServer> {
    const name = `blazebook_loopback_${port}`
    const url = `http://127.0.0.1:${port}`
    const databaseUrl = getDatabaseUrl(name)
    const env = {
        REDIS_URL: 'redis://127.0.0.1:6379/0',
        ...process.env,
        DATABASE_URL: databaseUrl,
        REDIS_KEY_PREFIX: name,
        SECRET_KEY: randomBytes(32).toString('hex'),
        MEDIA_DIRECTORY: path.join(tmpdir(), name),
        PUBLIC_URL: url,
        MAIL_SERVER: '127.0.0.1',
        MAIL_DEFAULT_SENDER: 'blazebook@example.com',
        RATE_LIMITS_ENABLED: 'false',
    }
    const options = { cwd: SERVER_DIRECTORY, env }
    const runDevCommand = (command: string) => execFileSync('.venv/bin/python', ['-m', 'dev', command], options)

    runDevCommand('drop')
    runDevCommand('prepare')
    const gunicornArguments = ['--bind', `127.0.0.1:${port}`, '--workers', `${workerCount}`, '--log-level', 'error']
    const gunicorn = spawn(
        '.venv/bin/gunicorn',
        [...gunicornArguments, '--graceful-timeout', '1', 'blazebook.wsgi:app'],
        {
            ...options,
            stdio: 'inherit',
        }
    )
    const exit = once(gunicorn, 'exit')
    process.once('exit', () => gunicorn.kill())
    await waitUntilHealthy(url)

    return {
        url,
        databaseUrl,
        async stop() {
            gunicorn.kill()
            await exit
            runDevCommand('drop')
        },
    }
}
