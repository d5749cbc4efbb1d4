import { execFileSync } from 'node:child_process'
import { beforeAll, expect, it } from 'vitest'

let infoPlist: Record<string, unknown>
let androidPermissions: Record<string, string>[]

beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' })
    const { ios, android } = JSON.parse(output)._internal.modResults
    infoPlist = ios.infoPlist
    androidPermissions = android.manifest.manifest['uses-permission'].map((element: { $: object }) => element.$)
}, 60_000)

it('requests only when-in-use location on iOS', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'))
    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription'])
})

it('has no location background mode on iOS', () => {
    expect(infoPlist.UIBackgroundModes).not.toContain('location')
})

it.each(['NSMicrophoneUsageDescription', 'NSMotionUsageDescription', 'NSFaceIDUsageDescription'])('omits %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key)
})

it.each(['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'])('removes %s from the merged Android manifest', (name) => {
    expect(androidPermissions).toContainEqual({ 'android:name': `android.permission.${name}`, 'tools:node': 'remove' })
})

it('has no foreground location service on Android', () => {
    const names = androidPermissions.map((permission) => permission['android:name'])
    expect(names).not.toContain('android.permission.FOREGROUND_SERVICE_LOCATION')
})
