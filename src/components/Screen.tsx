import type { Ref } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../theme/tokens';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen that spaces its children evenly. */
export function Screen({ onRefresh, scrollRef, children, ...frameProps }: ScreenProps) {
  const contentPadding = useContentPadding(Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentPadding, { gap: spacing.md }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
