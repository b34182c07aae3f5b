export { ResetPasswordScreen as default } from '@/components/accounts/ResetPasswordScreen';
