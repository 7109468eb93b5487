export { StopScheduleScreen as default } from '@/screens/stop-schedule/stop-schedule-screen';
