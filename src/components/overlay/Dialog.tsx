import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getFloatingSurface } from '@/theme/surfaces';

import { Button, type ButtonProps } from '../Button';
import { ThemedText } from '../ThemedText';

interface Props {
  title: string;
  message?: string;
  confirm: Omit<ButtonProps, 'variant' | 'style'>;
  isDestructive?: boolean;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Visible while mounted. For a question without fields, use `requestConfirmation`. */
export function Dialog({
  title,
  message,
  confirm,
  isDestructive,
  cancelLabel,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <ThemedText variant="heading" role="heading">
              {title}
            </ThemedText>
            {message ? <ThemedText tone="muted">{message}</ThemedText> : null}
            {children}
            {/* The buttons scroll too, so that they cannot hide a checkbox or an error. */}
            <View style={styles.actions}>
              <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
              <Button variant={isDestructive ? 'destructiveText' : 'text'} {...confirm} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...getFloatingSurface(colors),
    width: '100%',
    maxWidth: 400,
    maxHeight: '86%',
    backgroundColor: colors.chrome,
  },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: SPACE.xs,
    marginHorizontal: -SPACE.md,
  },
}));
