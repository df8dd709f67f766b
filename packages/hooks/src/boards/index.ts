export * from './boardDeletion.ts'
export * from './useBoardForm.ts'
export * from './useDeleteBoard.ts'
export * from './useMoveBoard.ts'
