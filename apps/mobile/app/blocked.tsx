export { Blocked as default } from '@/components/welcome/Blocked'
