export { GhostEditorScreen as default } from '@/modules/ghosts/screens/GhostEditorScreen'
