import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { getScrollDistance } from './scrollDistance';

interface Viewport {
  /** Changes when the keyboard opens or closes. */
  height: number;
  scrollToView(view: View): void;
}

export const ViewportContext = createContext<Viewport | null>(null);

/** Returns the value of ViewportContext, and the props of the ScrollView that it controls. */
export function useViewport() {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [height, setHeight] = useState(0);

  const scrollToView = useCallback((view: View) => {
    ref.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      view.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
        const distance = getScrollDistance({ top: viewTop, height: viewHeight }, { top, height });
        if (distance !== 0) {
          ref.current?.scrollTo({ y: Math.max(0, offsetRef.current + distance) });
        }
      });
    });
  }, []);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
  };
  const viewport = useMemo(() => ({ height, scrollToView }), [height, scrollToView]);
  return { viewport, scrollViewRef: ref, scrollViewProps };
}

/** Returns a ref for a View, and a function that scrolls the enclosing Screen to that View. */
export function useScrollIntoView() {
  const { height: viewportHeight, scrollToView } = useContext(ViewportContext) ?? {};
  const viewRef = useRef<View>(null);
  const scrollIntoView = useCallback(() => {
    // By the next frame, the layout includes an error message that has just been set.
    requestAnimationFrame(() => viewRef.current && scrollToView?.(viewRef.current));
  }, [scrollToView]);
  return { viewRef, scrollIntoView, viewportHeight };
}
