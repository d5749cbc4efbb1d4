export { HikerProfileScreen as default } from '@/modules/people/screens/HikerProfileScreen'
