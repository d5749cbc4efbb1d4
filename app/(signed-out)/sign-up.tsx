export { SignUpScreen as default } from '@/modules/auth/screens/SignUpScreen'
