export { BulkActionScreen as default } from '@/components/bulk/BulkActionScreen';
