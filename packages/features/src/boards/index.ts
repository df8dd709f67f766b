export * from './boardList.ts'
export * from './useBoardForm.ts'
export * from './useClipOrder.ts'
export * from './useDeleteBoard.ts'
