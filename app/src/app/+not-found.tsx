export { NotFoundScreen as default } from '@/screens/first-run';
