export { AuditLogScreen as default } from '@/components/moderation/AuditLogScreen';
