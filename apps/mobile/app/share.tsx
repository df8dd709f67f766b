export { ShareTarget as default } from '@/components/share/ShareTarget'
