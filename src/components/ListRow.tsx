import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import { CheckMark } from './CheckMark';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

/** `trailing` moves below the texts if it would leave them less than this. */
const MIN_TEXT_WIDTH = 156;

interface Props extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'disabled' | 'aria-label' | 'aria-expanded'
> {
  /** Never truncated, since the names at one site often differ only at their end. */
  title: string;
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
      <View style={styles.body}>
        <View style={styles.texts}>
          <ThemedText variant="rowTitle">{title}</ThemedText>
          {typeof subtitle === 'string' ? (
            <ThemedText variant="caption">{subtitle}</ThemedText>
          ) : (
            subtitle
          )}
        </View>
        {trailing}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, gap: 2 },
}));
