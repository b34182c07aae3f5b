export { VerifyStudentScreen as default } from '@/components/settings/VerifyStudentScreen';
