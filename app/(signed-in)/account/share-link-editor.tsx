export { ShareLinkEditorScreen as default } from '@/modules/settings/screens/ShareLinkEditorScreen'
