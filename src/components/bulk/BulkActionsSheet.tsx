import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { BulkAction } from '@/shared/api/deviceOperations';

import type { IconName } from '../Icon';
import { MenuSheet } from '../overlay/MenuSheet';

const ACTIONS: { type: BulkAction['type']; icon: IconName }[] = [
  { type: 'share', icon: 'person-add-outline' },
  { type: 'transfer', icon: 'swap-horizontal-outline' },
  { type: 'push', icon: 'notifications-outline' },
  { type: 'release', icon: 'person-remove-outline' },
  { type: 'delete', icon: 'trash-outline' },
];

interface Props {
  deviceIds: readonly string[];
  isOpen: boolean;
  onClose: () => void;
}

export function BulkActionsSheet({ deviceIds, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <MenuSheet
      title={t('bulk.panelCount', { count: deviceIds.length })}
      isOpen={isOpen}
      onClose={onClose}
      items={ACTIONS.map(({ type, icon }) => ({
        icon,
        label: t(`bulk.${type}.label`),
        isDestructive: type === 'release' || type === 'delete',
        requiresServer: true,
        onPress: () => router.navigate(`/bulk/${type}?deviceIds=${deviceIds.join(',')}`),
      }))}
    />
  );
}
