export { AdvisoriesScreen as default } from '@/screens/advisories/advisories-screen';
