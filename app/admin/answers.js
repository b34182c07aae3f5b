export { ReportedAnswersScreen as default } from '@/components/assistant/ReportedAnswersScreen';
