import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RIGHT_NAMES } from '@/fleet/guestRights';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import type { Share } from '@/shared/documents/share';
import { BORDER_WIDTH, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { RIGHT_ICONS } from '../sharing/rightIcons';
import { useTimeLeft } from '../sharing/useTimeLeft';
import { ThemedText } from '../ThemedText';

export function GuestAccess({ share }: { share: Share }) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormatter();
  const styles = useStyles();
  const { expiresAt } = share;
  const timeLeft = useTimeLeft(expiresAt);
  return (
    <Section title={t('devices.detail.yourAccess')}>
      <Card>
        <DetailRow label={t('devices.detail.sharedBy')} value={share.ownerName} />
        <DetailRow label={t('devices.detail.duration')} value={timeLeft} />
        {expiresAt !== null && (
          <DetailRow label={t('sharing.expiry.title')} value={formatDateTime(expiresAt)} />
        )}
        <View style={styles.divider} />
        {RIGHT_NAMES.map((name) => (
          <View key={name} accessible style={styles.right}>
            <Icon name={RIGHT_ICONS[name]} tone={share[name] ? 'accent' : 'faint'} />
            <ThemedText tone={share[name] ? 'text' : 'muted'} style={styles.rightName}>
              {t(`sharing.rights.${name}`)}
            </ThemedText>
            <ThemedText variant="label" tone={share[name] ? 'success' : 'muted'}>
              {t(share[name] ? 'sharing.rights.granted' : 'sharing.rights.denied')}
            </ThemedText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = defineStyles((colors) => ({
  divider: { height: BORDER_WIDTH, backgroundColor: colors.hairline },
  right: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  rightName: { flex: 1 },
}));
