export { BlockedScreen as default } from '@/components/welcome/BlockedScreen'
