export { StationsScreen as default } from '@/screens/stations/stations-screen';
