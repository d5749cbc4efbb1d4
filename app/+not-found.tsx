export { NotFoundScreen as default } from '@/modules/core/navigation/NotFoundScreen'
