export { BlockedScreen as default } from '@/components/connections/BlockedScreen';
