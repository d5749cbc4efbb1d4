export { HikeDetailScreen as default } from '@/modules/hikes/screens/HikeDetailScreen'
