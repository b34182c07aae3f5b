export { NewRecordingScreen as default } from '@/components/recordings/NewRecordingScreen';
