import type { ReactElement } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import type { LinearGradientProps } from '../../platform/PlatformViews';
import { GRADIENT_COLORS } from '../../theme';

export function Gradient(
  props: Omit<LinearGradientProps, 'colors'>,
): ReactElement {
  const { LinearGradient } = usePlatform().views;
  return <LinearGradient {...props} colors={GRADIENT_COLORS} />;
}
