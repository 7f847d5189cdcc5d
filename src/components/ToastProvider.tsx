import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme/createStyleHook';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { radius, sizes, spacing } from '../theme/tokens';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears a pinned footer button or the tab bar. */
const BOTTOM_OFFSET = 96;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastContent {
  message: string;
  action?: ToastAction;
}

export interface Toasts {
  /** Briefly confirms that something happened. An error belongs in a Banner or a dialog. */
  show(message: string, action?: ToastAction): void;
}

const ToastContext = createContext<Toasts | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const toasts = useMemo<Toasts>(
    () => ({ show: (message, action) => setToast({ message, action }) }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && (
        <ThemeProvider scheme={scheme === 'light' ? 'dark' : 'light'}>
          <Toast {...toast} onClose={() => setToast(null)} />
        </ThemeProvider>
      )}
    </ToastContext>
  );
}

function Toast({ message, action, onClose }: ToastContent & { onClose: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An open keyboard would cover the toast.
  useEffect(() => Keyboard.dismiss(), [message]);
  useAnnouncement(message);
  return (
    <View
      role="status"
      style={[styles.toast, !action && styles.inert, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Text style={styles.message}>{message}</Text>
      {action && (
        <TextLink
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function useToast(): Toasts {
  const toasts = useContext(ToastContext);
  if (!toasts) {
    throw new Error('useToast must be called inside a ToastProvider');
  }
  return toasts;
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
