import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ButtonVariant } from './Button';
import { Dialog, type DialogButton, type DialogProps } from './Dialog';

interface DialogText {
  title: string;
  message?: string;
}

interface ChooseOptions<Value> extends DialogText {
  actions: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to the `value` of the chosen action, or to null if the user cancels. */
  choose<const Value>(options: ChooseOptions<Value>): Promise<Value | null>;
  /** Resolves to whether the user confirmed. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves when the user closes the message. */
  showMessage(options: DialogText): Promise<void>;
}

const DialogContext = createContext<Dialogs | null>(null);

/** Shows the dialogs that `useDialog` requests, one at a time and in order. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation('common');
  const [queue, setQueue] = useState<DialogProps[]>([]);

  const dialogs = useMemo<Dialogs>(() => {
    function choose<Value>({ title, message, actions, cancelLabel }: ChooseOptions<Value>) {
      return new Promise<Value | null>((resolve) => {
        function close(value: Value | null) {
          setQueue((current) => current.filter((queued) => queued !== dialog));
          resolve(value);
        }
        const actionButtons = actions.map<DialogButton>(({ value, label, variant }, index) => ({
          label,
          variant: variant ?? (index === 0 ? 'primary' : 'tinted'),
          onPress: () => close(value),
        }));
        const cancelButton: DialogButton = {
          label: cancelLabel ?? t('cancel'),
          variant: actions.length > 0 ? 'text' : 'primary',
          onPress: () => close(null),
        };
        const buttons = [...actionButtons, cancelButton];
        const dialog: DialogProps = { title, message, buttons, onDismiss: cancelButton.onPress };
        setQueue((current) => [...current, dialog]);
      });
    }

    return {
      choose,
      async confirm({ confirmLabel, isDestructive, ...options }) {
        const variant = isDestructive ? 'danger' : 'primary';
        const actions = [{ value: true, label: confirmLabel, variant }] as const;
        return (await choose({ ...options, actions })) === true;
      },
      async showMessage(options) {
        await choose({ ...options, actions: [], cancelLabel: t('ok') });
      },
    };
  }, [t]);

  const [currentDialog] = queue;
  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={currentDialog !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {currentDialog && <Dialog {...currentDialog} />}
    </DialogContext>
  );
}

export function useDialog(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) {
    throw new Error('useDialog must be called inside a DialogProvider');
  }
  return dialogs;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
