import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/lib/useAnnouncement';
import { CONTROL_HEIGHT, SPACE } from '@/theme/metrics';
import { defineStyles, useThemeColors } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';
import { FONT_FAMILY } from '@/theme/textStyles';

import { IconButton } from '../IconButton';
import { ThemedText } from '../ThemedText';
import { getInputStyle } from './inputStyle';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  isMonospaced?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isMonospaced,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <ThemedText variant="overline" aria-hidden>
        {label}
      </ThemedText>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colors.name}
          placeholderTextColor={colors.faint}
          cursorColor={colors.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, isMonospaced && styles.mono, props.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            tone="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error || hint ? (
        <ThemedText variant="caption" tone={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: SPACE.sm },
  box: { ...getCardSurface(colors), flexDirection: 'row', alignItems: 'center' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...getInputStyle(colors),
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  mono: { fontFamily: FONT_FAMILY.mono },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
}));
