export { BlockedHikersScreen as default } from '@/modules/settings/screens/BlockedHikersScreen'
