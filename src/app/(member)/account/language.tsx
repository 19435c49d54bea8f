export { LanguageScreen as default } from '@/components/account/LanguageScreen';
