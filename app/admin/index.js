export { AdminHubScreen as default } from '@/components/profile/AdminHubScreen';
