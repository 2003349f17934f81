import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACING } from '../../theme';

/** Keeps the given field in view; null releases it. */
export const RevealFieldContext = createContext<
  ((field: View | null) => void) | null
>(null);

interface FieldScrollViewProps extends PropsWithChildren {
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls the focused or invalid field into view, again whenever the keyboard or its message changes the layout. */
export function FieldScrollView({
  contentStyle,
  children,
}: FieldScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    fieldRef.current = field;
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.lg - viewport.height;
      const maxOffset = Math.max(top - SPACING.lg, 0);
      // A field taller than the viewport scrolls by its cursor instead.
      if (minOffset <= maxOffset) {
        scrollViewRef.current?.scrollTo({
          y: Math.min(Math.max(viewport.top, minOffset), maxOffset),
        });
      }
    });
  }, []);

  function handleLayout(event: LayoutChangeEvent): void {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealField(fieldRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={32}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      onContentSizeChange={() => revealField(fieldRef.current)}
      onScrollBeginDrag={() => revealField(null)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
