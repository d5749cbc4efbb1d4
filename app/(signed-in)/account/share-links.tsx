export { ShareLinksScreen as default } from '@/modules/settings/screens/ShareLinksScreen'
