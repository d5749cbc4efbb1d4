export { MapScreen as default } from '@/modules/map/screens/MapScreen'
