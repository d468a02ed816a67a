export { PartnerScreen as default } from '@/components/admin/PartnerScreen';
