import { test } from '@playwright/test'
import { buildExtension } from './support/desktop.ts'

test('the extension builds', buildExtension)
