export { ChangePasswordScreen as default } from '@/modules/settings/screens/ChangePasswordScreen'
