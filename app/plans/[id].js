export { PlanScreen as default } from '@/components/assistant/plans/PlanScreen';
