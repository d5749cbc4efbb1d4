import { afterAll, beforeAll, expect, it, vi } from 'vitest'
import { createId } from '@/domain/ids'
import { type ProductionServer, startProductionServer } from '../scripts/productionServer'
import { Random } from './random'
import { Simulation } from './simulation'

vi.mock('@/domain/ids')

/** SEEDS is one seed, such as `417`, or a range, such as `1-1000`. */
function listSeeds(range = process.env.SEEDS ?? '1-8'): number[] {
    const [first = 1, last = first] = range.split('-').map(Number)
    return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}

let server: ProductionServer

beforeAll(async () => {
    server = await startProductionServer(Number(process.env.SIMULATION_PORT ?? 8300))
})

afterAll(() => server.stop())

it.for(listSeeds())('converges and loses nothing with seed %i', async (seed, { onTestFailed }) => {
    const random = new Random(seed)
    vi.mocked(createId).mockImplementation(() => random.nextId())
    const simulation = new Simulation(random, server.url)
    if (process.env.TRACE) onTestFailed(() => console.log(simulation.trace.join('\n')))

    await expect(simulation.run()).resolves.toBeUndefined()
})
