export { PhotoGridScreen as default } from '@/modules/history/screens/PhotoGridScreen'
