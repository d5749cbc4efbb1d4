export { DayLogEditorScreen as default } from '@/modules/dayLogs/screens/DayLogEditorScreen'
