export { PersonScreen as default } from '@/components/connections/profile/PersonScreen';
