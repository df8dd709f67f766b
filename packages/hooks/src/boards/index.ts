export * from './boardDeletion.ts'
export * from './useBoardForm.ts'
export * from './useMoveBoard.ts'
