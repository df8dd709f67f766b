export { Boards as default } from '@/components/boards/Boards'
