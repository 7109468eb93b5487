export { LineDetailScreen as default } from '@/screens/line-detail/line-detail-screen';
