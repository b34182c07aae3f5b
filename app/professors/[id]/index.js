export { ProfessorScreen as default } from '@/components/pages/ProfessorScreen';
