export { MonitoringSettingsScreen as default } from '@/components/grid/MonitoringSettingsScreen';
