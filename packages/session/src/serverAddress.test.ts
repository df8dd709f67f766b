import { expect, test } from 'vitest'
import { parseServerAddress } from './serverAddress.ts'

const onlyLocalhost = (hostname) => hostname === 'localhost'

test.each([
  ['clips.example.org', 'https://clips.example.org'],
  [' HTTPS://Clips.Example.org/\n', 'https://clips.example.org'],
  ['\u200ehttps://example.org:8443/cuepin/', 'https://example.org:8443/cuepin'],
  ['http://localhost:4000', 'http://localhost:4000']
])('%j is the address %s', (typed, address) => {
  expect(parseServerAddress(typed, onlyLocalhost)).toBe(address)
})

test.each(['', 'my server', 'ftp://example.org', 'me@example.org', 'javascript:go()'])(
  '%j is not an address',
  (typed) => {
    expect(() => parseServerAddress(typed, onlyLocalhost)).toThrow('Enter an address')
  }
)

test('plain HTTP is refused where it is not allowed', () => {
  expect(() => parseServerAddress('http://example.org', onlyLocalhost)).toThrow(
    'must start with https://'
  )
})
