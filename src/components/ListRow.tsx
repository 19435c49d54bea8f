import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { CheckMark } from './CheckMark';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'disabled' | 'aria-label' | 'aria-expanded'
> {
  title: string;
  /** For a title whose end must not be cut off. */
  wrapsTitle?: boolean;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside the row's own press target. */
  action?: ReactNode;
  /** Set this in selection mode, which turns the row into a checkbox. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  wrapsTitle,
  subtitle,
  leading,
  trailing,
  action,
  isChecked,
  ...props
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      {leading}
      <View style={styles.texts}>
        <ThemedText variant="rowTitle" numberOfLines={wrapsTitle ? undefined : 1}>
          {title}
        </ThemedText>
        {typeof subtitle === 'string' ? (
          <ThemedText variant="caption">{subtitle}</ThemedText>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {props.onPress ? (
        <Touchable
          feedback="highlight"
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          style={styles.content}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.hairline,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 64,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
}));
