export { EditShopScreen as default } from '@/components/admin/EditShopScreen';
