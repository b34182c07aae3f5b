export { AddProfessorScreen as default } from '@/components/explore/AddProfessorScreen';
