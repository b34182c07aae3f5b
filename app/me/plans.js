export { SavedPlansScreen as default } from '@/components/assistant/plans/SavedPlansScreen';
