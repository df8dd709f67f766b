import type { z } from 'zod'
import type { Database } from './database/database.ts'

/** Choices that stay on this device, such as the citation style. They go with the library. */
export interface DeviceValues {
  /** Null if there is no value, or none that fits the schema. */
  get: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>
  set: (key: string, value: unknown) => Promise<void>
  remove: (key: string) => Promise<void>
}

export function createDeviceValues(database: Database): DeviceValues {
  return {
    get: async (key, schema) => {
      const [row] = await database.read((sqlite) =>
        sqlite.query<{ json: string }>('SELECT json FROM deviceValues WHERE key = ?', [key])
      )
      return row ? (schema.safeParse(JSON.parse(row.json)).data ?? null) : null
    },
    set: async (key, value) => {
      await database.write((sqlite) =>
        sqlite.query('REPLACE INTO deviceValues VALUES (?, ?)', [key, JSON.stringify(value)])
      )
    },
    remove: async (key) => {
      await database.write((sqlite) =>
        sqlite.query('DELETE FROM deviceValues WHERE key = ?', [key])
      )
    }
  }
}
