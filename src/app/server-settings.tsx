export { ServerSettingsScreen as default } from '@/components/server/ServerSettingsScreen';
