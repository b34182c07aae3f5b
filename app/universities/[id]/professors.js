export { ProfessorListScreen as default } from '@/components/catalog/lists/ProfessorListScreen';
