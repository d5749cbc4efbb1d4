export { RecentlyDeletedScreen as default } from '@/modules/sync/screens/RecentlyDeletedScreen'
