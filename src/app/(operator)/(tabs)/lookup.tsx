export { LookupScreen as default } from '@/components/operations/LookupScreen';
