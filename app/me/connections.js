export { ConnectionsScreen as default } from '@/components/connections/ConnectionsScreen';
