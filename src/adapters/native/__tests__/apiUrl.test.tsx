import Constants from 'expo-constants'
import { resolveApiUrl } from '../apiUrl'

jest.mock('expo-constants', () => ({ expoConfig: {} }))

function setMetroHost(hostUri: string | undefined) {
    Object.assign(Constants, { expoConfig: { hostUri } })
}

it('uses the configured URL without its trailing slash', () => {
    setMetroHost('192.168.1.20:8081')
    expect(resolveApiUrl('https://api.example.com/')).toBe('https://api.example.com')
})

it("falls back to port 8000 on Metro's host", () => {
    setMetroHost('192.168.1.20:8081')
    expect(resolveApiUrl(undefined)).toBe('http://192.168.1.20:8000')
})

it('names the missing variable in a build without Metro', () => {
    setMetroHost(undefined)
    expect(() => resolveApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL')
})
