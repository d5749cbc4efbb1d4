export { ImportScreen as default } from '@/modules/transfer/screens/ImportScreen'
