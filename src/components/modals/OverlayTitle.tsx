import { useEffect, useRef, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { TRANSITION_MS } from '../../theme';
import { Text } from '../ui/Text';
import { useIsOverlayActive } from './useIsOverlayActive';

interface OverlayTitleProps {
  title: string;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Takes the screen reader's focus once its overlay has appeared. */
export function OverlayTitle({
  title,
  isCentered,
  style,
}: OverlayTitleProps): ReactElement {
  const { screenReader } = usePlatform();
  const isActive = useIsOverlayActive();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (isActive && viewRef.current) {
        screenReader.focusView(viewRef.current);
      }
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isActive, screenReader]);

  return (
    <View ref={viewRef} accessible role="heading" style={style}>
      <Text variant="cardTitle" isCentered={isCentered}>
        {title}
      </Text>
    </View>
  );
}
