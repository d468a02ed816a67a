export { PartnersScreen as default } from '@/components/admin/PartnersScreen';
