import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { callApi } from '@/services/firebase/callApi';
import type { ShareExpiry } from '@/shared/api/deviceOperations';
import type { Share } from '@/shared/documents/share';
import { showErrorToast } from '@/stores/toastStore';
import { GUTTER, SPACE } from '@/theme/metrics';

import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { ExpiryField } from './ExpiryField';

interface Props {
  share: Share;
  isOpen: boolean;
  onClose: () => void;
}

function ExpiryEditor({ share: { deviceId, guestId, expiresAt }, onClose }: Omit<Props, 'isOpen'>) {
  const { t } = useTranslation();
  const [expiry, setExpiry] = useState<ShareExpiry>(
    expiresAt === null ? { type: 'never' } : { type: 'at', time: expiresAt },
  );
  // A toast still shows the error if the user has closed the sheet during the request.
  const update = useAsyncAction(() =>
    callApi('updateShare', { deviceId, guestId, expiry }).then(onClose, showErrorToast),
  );
  return (
    <View style={styles.editor}>
      <ExpiryField value={expiry} onChange={setExpiry} />
      <Button
        label={t('common.save')}
        requiresServer
        isBusy={update.isRunning}
        onPress={update.run}
      />
    </View>
  );
}

export function ExpirySheet({ share, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const title = t('sharing.expiry.change', { guest: share.guestName });
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <ExpiryEditor share={share} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ editor: { gap: SPACE.lg, paddingHorizontal: GUTTER } });
