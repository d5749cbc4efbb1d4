// Fails when an exported phone bundle contains development or test code, and prints each bundle's size.
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const PLATFORMS = ['ios', 'android']
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|src\/test|node_modules\/(blazebook-preview|react-native-web))\//

function findBundlePath(platform: string): string {
    const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform)
    const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'))
    if (!fileName) throw new Error(`${bundleDirectory} contains no Hermes bytecode (.hbc) file`)
    return path.join(bundleDirectory, fileName)
}

function checkBundle(platform: string): void {
    const bundlePath = findBundlePath(platform)
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
    if (!sources.some((source) => /^\/?src\/AppRoot\.tsx$/.test(source))) {
        throw new Error(`The ${platform} source map does not list src/AppRoot.tsx relative to the project root`)
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`)
    }
    const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2)
    console.log(`${platform}: ${sizeMegabytes} MB of Hermes bytecode from ${sources.length} modules`)
}

PLATFORMS.forEach(checkBundle)
