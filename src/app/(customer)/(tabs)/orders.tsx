export { MyOrdersScreen as default } from '@/components/orders/MyOrdersScreen';
