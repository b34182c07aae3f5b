export { NewPlanScreen as default } from '@/components/assistant/plans/NewPlanScreen';
