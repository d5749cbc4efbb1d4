import { defineConfig } from 'vitest/config'
import unitConfig from '../vitest.config.mts'

export default defineConfig({
    resolve: unitConfig.resolve,
    test: { include: ['simulation/*.test.ts'], testTimeout: 300_000, hookTimeout: 300_000 },
})
