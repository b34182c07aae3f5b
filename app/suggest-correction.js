export { CorrectionScreen as default } from '@/components/catalog/CorrectionScreen';
