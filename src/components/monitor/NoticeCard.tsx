import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Banner } from '../Banner';
import { ButtonRow } from '../ButtonRow';
import type { ViewerNotice } from './viewerContent';

export function NoticeCard({ banner, actions }: ViewerNotice) {
  return (
    <View style={styles.notice}>
      {banner && <Banner {...banner} />}
      {actions && <ButtonRow buttons={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: SPACE.sm } });
