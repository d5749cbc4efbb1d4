export { PhotoViewerScreen as default } from '@/modules/dayLogs/screens/PhotoViewerScreen'
