import { useImperativeHandle, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../theme/tokens';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';
import { useViewport, ViewportContext } from './useScrollIntoView';

interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<Pick<ScrollView, 'scrollTo'>>;
}

/** A scrolling screen that spaces its children evenly. */
export function Screen({ onRefresh, scrollRef, children, ...frameProps }: ScreenProps) {
  const contentPadding = useContentPadding(Boolean(frameProps.footer));
  const refreshControl = useRefreshControl(onRefresh);
  const { viewport, scrollViewRef, scrollViewProps } = useViewport();
  useImperativeHandle(scrollRef, () => ({
    scrollTo: (options) => scrollViewRef.current?.scrollTo(options),
  }));
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentPadding, { gap: spacing.md }]}
      >
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </ScrollView>
    </ScreenFrame>
  );
}
