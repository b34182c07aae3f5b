export { ChatsScreen as default } from '@/components/messaging/inbox/ChatsScreen';
