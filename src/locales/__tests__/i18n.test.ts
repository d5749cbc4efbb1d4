import { afterEach, expect, it, vi } from 'vitest'

afterEach(() => vi.unstubAllGlobals())

it('selects English plural forms without Intl.PluralRules, as on Hermes', async () => {
    vi.stubGlobal('Intl', { NumberFormat: Intl.NumberFormat, DateTimeFormat: Intl.DateTimeFormat })
    const { i18n } = await import('../i18n')

    const labels = [0, 1, 1800].map((count) => i18n.t('dayCount', { count }))

    expect(labels).toEqual(['0 days', '1 day', '1,800 days'])
})
