export { CalendarScreen as default } from '@/modules/history/screens/CalendarScreen'
