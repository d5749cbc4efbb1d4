export { HikesScreen as default } from '@/modules/hikes/screens/HikesScreen'
