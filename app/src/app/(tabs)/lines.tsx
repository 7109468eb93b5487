export { LinesScreen as default } from '@/screens/lines/lines-screen';
