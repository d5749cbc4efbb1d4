export { ProfileEditorScreen as default } from '@/modules/people/screens/ProfileEditorScreen'
