export { DownloadDataScreen as default } from '@/modules/settings/screens/DownloadDataScreen'
