// Builds the Android and iOS release bundles as Hermes bytecode, and fails if one is too large or holds development code.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { relative } from 'node:path'

const HERMESC_DIRECTORY_BY_PLATFORM = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY_BY_PLATFORM[process.platform]}/hermesc`
// The flags of React Native's Gradle plugin.
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map']
const MAX_BYTECODE_MEGABYTES = 6
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|test)[\\/]|^src.*\.test\./

// These bundles are never shipped (Gradle and Xcode build their own), so a reserved address is enough.
const env = { KUSHAL_API_URL: 'https://api.kushal.example', ...process.env }

function buildBundle(platform) {
  const bundlePath = `build/${platform}.js`
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `build/${platform}.hbc`
  const inputArguments = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js']
  const outputArguments = ['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath]
  execFileSync('npx', ['react-native', 'bundle', ...inputArguments, ...outputArguments], { env, stdio: 'inherit' })

  const developmentSources = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source => relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development sources: ${developmentSources.join(', ')}`)
  }

  execFileSync(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath], { stdio: 'inherit' })
  const megabytes = statSync(bytecodePath).size / 1e6
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB`)
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${bytecodePath} must be at most ${MAX_BYTECODE_MEGABYTES} MB, got ${megabytes} MB`)
  }
}

mkdirSync('build', { recursive: true })
buildBundle('android')
buildBundle('ios')
