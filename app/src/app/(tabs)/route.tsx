export { RouteScreen as default } from '@/screens/route/route-screen';
