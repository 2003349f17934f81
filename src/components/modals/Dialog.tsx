import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SPACING, type Tone } from '../../theme';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';

export interface DialogContent {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

interface DialogProps extends DialogContent, PropsWithChildren {
  /** Without it, only the dialog's own buttons close it. */
  onDismiss?(): void;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Dialog({
  icon,
  tone = 'primary',
  title,
  message,
  onDismiss,
  contentStyle,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Scrim onDismiss={onDismiss}>
      <View
        style={[
          styles.frame,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={styles.dialog}
        >
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {icon && (
              <IconCircle
                icon={icon}
                tone={tone}
                size={56}
                style={styles.icon}
              />
            )}
            <View style={styles.texts}>
              <OverlayTitle title={title} isCentered />
              {message !== undefined && (
                <Text variant="small" color="textSecondary" isCentered>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Scrim>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
  icon: { alignSelf: 'center' },
  texts: { gap: SPACING.sm },
}));
