export { AlarmSetupScreen as default } from '@/screens/alarm-setup/alarm-setup-screen';
