import { act, renderHook, waitFor } from '@testing-library/react-native'
import { useMapFilters } from '../hooks/useMapFilters'

it('remembers the group but not the time', async () => {
    const firstRun = renderHook(useMapFilters)
    await act(async () => {
        firstRun.result.current.setGroup('tramily')
        firstRun.result.current.setTime('48h')
    })
    firstRun.unmount()

    const { result } = renderHook(useMapFilters)

    await waitFor(() => expect(result.current.filters).toEqual({ group: 'tramily', time: 'all' }))
})
