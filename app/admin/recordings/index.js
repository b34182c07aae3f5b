export { RecordingLibraryScreen as default } from '@/components/recordings/RecordingLibraryScreen';
