export { FindLinks as default } from '@/components/findLink/FindLinks'
