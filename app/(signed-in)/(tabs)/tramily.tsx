export { TramilyScreen as default } from '@/modules/map/screens/TramilyScreen'
