export { AppearanceScreen as default } from '@/components/account/AppearanceScreen';
