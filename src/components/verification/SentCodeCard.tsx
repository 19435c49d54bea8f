import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { CODE_LIFETIME_MINUTES } from '@/shared/api/accountOperations';
import { getIdentifierKind } from '@/shared/validation/identifier';
import { showSuccessToast } from '@/stores/toastStore';
import { SPACE } from '@/theme/metrics';

import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { ErrorBanner } from '../ErrorBanner';
import { ThemedText } from '../ThemedText';
import { useServerTime } from '../useServerTime';
import type { SentCode } from './useCodeRequest';

interface Props {
  sentCode: SentCode;
  onResend: () => void;
}

function ResendButton({
  resendAt,
  ...props
}: { resendAt: number } & Pick<ButtonProps, 'onPress' | 'isBusy'>) {
  const { t } = useTranslation();
  const seconds = Math.ceil((resendAt - useServerTime(1000)) / 1000);
  if (seconds <= 0) {
    return <Button variant="text" label={t('auth.code.resend')} requiresServer {...props} />;
  }
  return (
    <ThemedText role="timer" variant="label" style={styles.countdown}>
      {t('auth.code.resendIn', { seconds })}
    </ThemedText>
  );
}

/** Says where a code went, and offers to send it again or to another address. */
export function SentCodeCard({ sentCode, onResend }: Props) {
  const { t } = useTranslation();
  const { request, resendAt } = sentCode;
  const kind = request.isWebhook ? 'webhook' : getIdentifierKind(request.identifier);
  const resending = useAsyncAction(async () => {
    await sentCode.resend();
    onResend();
    showSuccessToast(t('auth.code.resent'));
  });

  return (
    <>
      <Card style={styles.card}>
        <ThemedText tone="muted">{t('auth.code.sentTo')}</ThemedText>
        <ThemedText variant="rowTitle">{request.identifier}</ThemedText>
        <ThemedText variant="caption">
          {t(`auth.code.validity.${kind}`, { minutes: CODE_LIFETIME_MINUTES })}
        </ThemedText>
        <View style={styles.actions}>
          <Button variant="text" label={t(`auth.code.edit.${kind}`)} onPress={sentCode.cancel} />
          <ResendButton
            key={resendAt}
            resendAt={resendAt}
            isBusy={resending.isRunning}
            onPress={resending.run}
          />
        </View>
      </Card>
      <ErrorBanner error={resending.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACE.md,
  },
  countdown: { padding: SPACE.md, fontVariant: ['tabular-nums'] },
});
