import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { useReportOpenSheet } from './SheetProvider';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Rendered inside OverlayProvider, so it cannot read a screen's navigation context. */
  children: ReactNode;
}

/** A bottom sheet for a short choice, as high as its content. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => modalRef.current?.present(), []);
  useReportOpenSheet();
  useAndroidBack(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClose}
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      topInset={insets.top + spacing.lg}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <Stack
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Stack direction="row">
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Stack>
          {children}
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  background: { backgroundColor: colors.background, borderRadius: radius.hero },
  handle: { backgroundColor: colors.controlBorder, width: 40 },
  content: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
}));
