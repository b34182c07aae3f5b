export { PaywallScreen as default } from '@/components/billing/PaywallScreen';
