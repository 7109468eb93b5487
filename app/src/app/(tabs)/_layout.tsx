export { TabsScreen as default } from '@/screens/tabs/tabs-screen';

export const unstable_settings = { anchor: 'lines' };
