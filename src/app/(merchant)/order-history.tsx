export { OrderHistoryScreen as default } from '@/components/sales/OrderHistoryScreen';
