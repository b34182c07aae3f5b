export { RankingsScreen as default } from '@/components/rankings/RankingsScreen';
