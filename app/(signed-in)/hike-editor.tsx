export { HikeEditorScreen as default } from '@/modules/hikes/screens/HikeEditorScreen'
