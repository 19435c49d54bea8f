export { GridScreen as default } from '@/components/grid/GridScreen';
