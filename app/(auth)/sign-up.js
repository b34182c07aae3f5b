export { SignUpScreen as default } from '@/components/accounts/SignUpScreen';
