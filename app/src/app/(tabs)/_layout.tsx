export { TabsScreen as default } from '@/screens/tabs/tabs-screen';
