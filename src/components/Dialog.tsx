import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, spacing } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';
import { useAnnouncement } from './useAnnouncement';

export interface DialogButton {
  label: string;
  variant: ButtonVariant;
  onPress: () => void;
}

export interface DialogProps {
  title: string;
  message?: string;
  buttons: DialogButton[];
  onDismiss: () => void;
}

/**
 * The overlay that DialogProvider shows. It is a plain view, because iOS cannot present a share
 * sheet or an authentication prompt while a native modal is still closing.
 */
export function Dialog({ title, message, buttons, onDismiss }: DialogProps) {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onDismiss);
  useAnnouncement(title, message);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </Stack>
          <Stack gap="sm">
            {buttons.map((button) => (
              <Button key={button.label} {...button} />
            ))}
          </Stack>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: {
    backgroundColor: colors.scrim,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.lg, gap: spacing.lg + 4 },
}));
