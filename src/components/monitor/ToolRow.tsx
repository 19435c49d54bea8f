import { View } from 'react-native';

import { CORNER, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import type { ViewerTool } from './viewerContent';

export function ToolRow({ tools }: { tools: ViewerTool[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tools.map(({ icon, label, isActive, ...props }, index) => (
        <Touchable
          key={index}
          role={isActive === undefined ? 'button' : 'switch'}
          aria-checked={isActive}
          style={[styles.tool, isActive && styles.active]}
          {...props}
        >
          <Icon name={icon} size={22} tone={isActive ? 'accentText' : 'text'} />
          <ThemedText
            variant="caption"
            tone={isActive ? 'accentText' : 'muted'}
            // A second row of tools would push a warning off a small screen.
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { ...getCardSurface(colors), flexDirection: 'row', padding: SPACE.xs },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 2,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.sm,
  },
  active: { backgroundColor: colors.accentFill },
  label: { fontSize: 11, lineHeight: 15 },
}));
