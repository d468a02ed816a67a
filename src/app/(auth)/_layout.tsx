export { StackLayout as default } from '@/components/app/StackLayout';
