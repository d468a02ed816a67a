export { ImportScreen as default } from '@/components/catalogue/import/ImportScreen';
