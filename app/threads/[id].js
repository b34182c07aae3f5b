export { ThreadScreen as default } from '@/components/assistant/thread/ThreadScreen';
