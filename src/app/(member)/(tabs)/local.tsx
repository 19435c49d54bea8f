export { LocalScreen as default } from '@/components/local/LocalScreen';
