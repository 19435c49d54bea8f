import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles, useThemeColors } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { getInputStyle } from './inputStyle';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" size={18} tone="faint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        keyboardAppearance={colors.name}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          tone="faint"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  box: {
    ...getCardSurface(colors),
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  focused: { borderColor: colors.accent },
  input: { ...getInputStyle(colors), minHeight: MIN_TARGET_SIZE },
}));
