export { OverviewScreen as default } from '@/components/operations/OverviewScreen';
