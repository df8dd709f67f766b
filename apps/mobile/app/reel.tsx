export { ReelScreen as default } from '@/components/reel/ReelScreen'
