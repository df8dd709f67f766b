export { RecentlyDeletedScreen as default } from '@/components/deletions/RecentlyDeletedScreen'
