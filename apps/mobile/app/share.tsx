export { IncomingShareScreen as default } from '@/components/share/IncomingShareScreen'
