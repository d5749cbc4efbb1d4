export { SyncScreen as default } from '@/modules/sync/screens/SyncScreen'
