export { LanScanScreen as default } from '@/components/local/LanScanScreen';
