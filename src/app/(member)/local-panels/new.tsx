export { NewLocalPanelScreen as default } from '@/components/local/NewLocalPanelScreen';
