import { View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { openDevice } from '@/navigation/openDevice';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getFloatingSurface } from '@/theme/surfaces';

import { Chevron } from '../Chevron';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

/** Leaves the map provider's logo visible, as its terms require. */
const LOGO_CLEARANCE = 36;

export function MapCallout({ device }: { device: FleetDevice }) {
  const styles = useStyles();
  return (
    <Touchable
      testID="map-callout"
      feedback="dimSlightly"
      onPress={() => openDevice(device.id)}
      style={styles.callout}
    >
      <View style={styles.texts}>
        <ThemedText variant="rowTitle">{device.name}</ThemedText>
        <ThemedText variant="mono">{device.serial}</ThemedText>
      </View>
      <Chevron />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  callout: {
    ...getFloatingSurface(colors),
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: LOGO_CLEARANCE,
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
}));
