export { SearchScreen as default } from '@/modules/history/screens/SearchScreen'
