export { ForgotPasswordScreen as default } from '@/modules/auth/screens/ForgotPasswordScreen'
