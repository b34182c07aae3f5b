export { HakeemScreen as default } from '@/components/assistant/HakeemScreen';
