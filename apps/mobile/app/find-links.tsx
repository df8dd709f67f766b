export { FindLinksScreen as default } from '@/components/findLink/FindLinksScreen'
