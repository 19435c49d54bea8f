import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { convertTextToKeysyms, KEYSYMS, type KeyName } from '@/monitor/keysyms';
import type { PanelInput } from '@/monitor/panelInput';
import { useBackButton } from '@/navigation/useBackButton';
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles, useThemeColors } from '@/theme/styles';
import { getCardSurface } from '@/theme/surfaces';

import { getInputStyle } from '../form/inputStyle';
import { IconButton } from '../IconButton';
import { KeyRow } from './KeyRow';

interface Props {
  input: PanelInput;
  disabled: boolean;
  onClose: () => void;
}

/** Text is sent when complete, so that no autocorrection or unfinished IME input reaches a machine. */
export function KeyboardBar({ input, disabled, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  useBackButton(true, onClose);

  function sendText() {
    if (input.typeKeys(convertTextToKeysyms(text))) setText('');
  }

  function sendKey(key: KeyName) {
    // Enter would otherwise confirm the panel's old value while the new one is still unsent.
    if (key === 'enter' || key === 'tab') sendText();
    input.typeKeys([KEYSYMS[key]]);
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.container}>
      <View
        style={[
          styles.bar,
          { marginLeft: insets.left, marginRight: insets.right, marginBottom: insets.bottom },
        ]}
      >
        <View style={styles.textRow}>
          <TextInput
            autoFocus
            disableFullscreenUI
            aria-label={t('monitor.keyboard.text')}
            placeholder={t('monitor.keyboard.text')}
            placeholderTextColor={colors.faint}
            keyboardAppearance={colors.name}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="send"
            submitBehavior="submit"
            value={text}
            onChangeText={setText}
            onSubmitEditing={sendText}
            style={styles.input}
          />
          <IconButton
            icon="send"
            tone="accent"
            label={t('monitor.keyboard.send')}
            disabled={disabled || text === ''}
            onPress={sendText}
          />
          <IconButton icon="chevron-down" label={t('monitor.keyboard.hide')} onPress={onClose} />
        </View>
        <KeyRow disabled={disabled} onPress={sendKey} />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.hairline,
    backgroundColor: colors.chrome,
  },
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, padding: SPACE.sm },
  textRow: { flexGrow: 1, flexBasis: 280, flexDirection: 'row', alignItems: 'center' },
  input: {
    ...getInputStyle(colors),
    ...getCardSurface(colors),
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
  },
}));
