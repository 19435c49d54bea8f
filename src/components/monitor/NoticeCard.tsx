import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Banner } from '../Banner';
import { Button } from '../Button';
import type { ViewerNotice } from './viewerContent';

export function NoticeCard({ banner, actions }: ViewerNotice) {
  return (
    <View style={styles.notice}>
      {banner && <Banner {...banner} />}
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} style={styles.action} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
