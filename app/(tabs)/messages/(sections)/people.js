export { PeopleScreen as default } from '@/components/connections/PeopleScreen';
