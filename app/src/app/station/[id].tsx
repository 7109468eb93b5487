export { StationInfoScreen as default } from '@/screens/station-info/station-info-screen';
