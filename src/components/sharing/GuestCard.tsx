import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RIGHT_NAMES } from '@/fleet/guestRights';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import type { Share } from '@/shared/documents/share';
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { Chevron } from '../Chevron';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { SwitchIndicator } from '../SwitchIndicator';
import { ThemedText } from '../ThemedText';
import { Touchable, type TouchableProps } from '../Touchable';
import { ExpirySheet } from './ExpirySheet';
import { RIGHT_ICONS } from './rightIcons';
import { useGuestRights } from './useGuestRights';
import { useTimeLeft } from './useTimeLeft';

interface ShareProps {
  share: Share;
  disabled: boolean;
}

interface SettingRowProps extends TouchableProps {
  icon: IconName;
  label: string;
  children: ReactNode;
}

function SettingRow({ icon, label, children, ...props }: SettingRowProps) {
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" style={styles.row} {...props}>
      <Icon name={icon} />
      <ThemedText style={styles.texts}>{label}</ThemedText>
      {children}
    </Touchable>
  );
}

function RightRows({ share, disabled }: ShareProps) {
  const { t } = useTranslation();
  const { rights, toggleRight, isSaving } = useGuestRights(share);
  return RIGHT_NAMES.map((name) => (
    <SettingRow
      key={name}
      role="switch"
      aria-checked={rights[name]}
      icon={RIGHT_ICONS[name]}
      label={t(`sharing.rights.${name}`)}
      disabled={disabled || isSaving}
      onPress={() => toggleRight(name)}
    >
      <SwitchIndicator isChecked={rights[name]} />
    </SettingRow>
  ));
}

function ExpiryRow({ share, disabled }: ShareProps) {
  const { t } = useTranslation();
  const timeLeft = useTimeLeft(share.expiresAt);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="hourglass-outline"
        label={t('sharing.expiry.title')}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      >
        <ThemedText variant="label" tone={share.expiresAt === null ? 'muted' : 'accentText'}>
          {timeLeft}
        </ThemedText>
        <Chevron />
      </SettingRow>
      <ExpirySheet share={share} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

export function GuestCard({ share, disabled, onRemove }: ShareProps & { onRemove: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormatter();
  const styles = useStyles();
  return (
    <View role="group" aria-label={share.guestName} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="person-outline" size={36} />
        <View accessible style={styles.texts}>
          <ThemedText variant="rowTitle">{share.guestName}</ThemedText>
          <ThemedText variant="caption">
            {t('sharing.guests.since', { date: formatDate(share.createdAt) })}
          </ThemedText>
        </View>
        <IconButton
          icon="person-remove-outline"
          tone="danger"
          label={t('sharing.guests.remove', { guest: share.guestName })}
          disabled={disabled}
          onPress={onRemove}
        />
      </View>
      <RightRows share={share} disabled={disabled} />
      <ExpiryRow share={share} disabled={disabled} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { ...getCardSurface(colors), overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.hairline,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
}));
