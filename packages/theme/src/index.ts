export * from './logo.ts'
export * from './tailwind.ts'
export * from './titleTile.ts'
export * from './tokens.ts'
