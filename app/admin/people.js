export { PeopleQueueScreen as default } from '@/components/connections/admin/PeopleQueueScreen';
