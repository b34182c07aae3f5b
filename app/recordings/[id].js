export { RecordingScreen as default } from '@/components/recordings/RecordingScreen';
