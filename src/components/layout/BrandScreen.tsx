import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { Gradient } from './Gradient';

/** children are the buttons. */
interface BrandScreenProps extends PropsWithChildren {
  title?: string;
  message?: string;
}

/** The full-screen gradient and logo of the launch, lock and failure screens. */
export function BrandScreen({
  title,
  message,
  children,
}: BrandScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Equal padding keeps the logo where the native launch screen draws it.
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.xl;
  return (
    <Gradient style={styles.gradient}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingVertical }]}
      >
        <View style={styles.body}>
          <Logo size={112} />
          {title !== undefined && (
            <Text
              variant="heroTitle"
              color="onGradient"
              role="heading"
              isCentered
              style={styles.title}
            >
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text color="onGradient" isCentered>
              {message}
            </Text>
          )}
        </View>
        {children && <View style={styles.actions}>{children}</View>}
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.xl },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  title: { marginTop: SPACING.md },
  actions: { gap: SPACING.sm },
});
