export { ResumeScreen as default } from '@/modules/resume/screens/ResumeScreen'
