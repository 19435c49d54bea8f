import { View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { openDevice } from '@/navigation/openDevice';
import { BORDER_WIDTH, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getFloatingSurface } from '@/theme/surfaces';

import { DeviceRow } from '../devices/DeviceRow';

/** Leaves the map provider's logo visible, as its terms require. */
const LOGO_CLEARANCE = 36;

export function MapCallout({ device }: { device: FleetDevice }) {
  const styles = useStyles();
  return (
    <View testID="map-callout" style={styles.callout}>
      <View style={styles.row}>
        <DeviceRow device={device} onPress={openDevice} />
      </View>
    </View>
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
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  // The negative margin clips the row's separator.
  row: { paddingHorizontal: SPACE.md, marginBottom: -BORDER_WIDTH },
}));
