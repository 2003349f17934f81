import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../hooks/usePlatform';
import { createThemedStyles, RADII, SPACING, TIMING_CONFIG } from '../../theme';
import { InputComponentContext } from '../forms/Input';
import { IconButton } from '../ui/IconButton';
import { OverlayPhaseContext } from './overlayContexts';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';

const FULL_HEIGHT_SNAP_POINTS = ['92%'];

// The library's own background and handle are announced as unlabelled sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

interface SheetHeaderProps {
  title: string;
  onDismiss(): unknown;
}

export function SheetHeader({
  title,
  onDismiss,
}: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <OverlayTitle title={title} style={styles.title} />
      <IconButton icon="close" label="Close" onPress={onDismiss} />
    </View>
  );
}

interface SheetProps extends SheetHeaderProps, PropsWithChildren {
  /** Otherwise the sheet is as tall as its scrollable child. */
  isFullHeight?: boolean;
  isSwipeEnabled?: boolean;
}

export function Sheet({
  title,
  onDismiss,
  isFullHeight = false,
  isSwipeEnabled = true,
  children,
}: SheetProps): ReactElement {
  const { SheetTextInput } = usePlatform().views;
  const insets = useSafeAreaInsets();
  const isClosing = useContext(OverlayPhaseContext) === 'closing';
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.close();
    }
  }, [isClosing]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Scrim onDismiss={onDismiss} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={TIMING_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enablePanDownToClose={isSwipeEnabled}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.sm}
        onClose={isSwipeEnabled ? onDismiss : undefined}
      >
        <InputComponentContext value={SheetTextInput}>
          {children}
        </InputComponentContext>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
}));
