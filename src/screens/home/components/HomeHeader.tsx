import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/layout/Gradient';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { formatMoveSummary } from '../../../domain/labels';
import { useMove } from '../../../hooks/useMove';
import { useToday } from '../../../hooks/useToday';
import { MAX_HEADER_FONT_SCALE, SPACING } from '../../../theme';

/** How far the gradient extends behind the summary tiles. */
export const HEADER_OVERLAP = 44;

const TEXT_PROPS = {
  color: 'onGradient',
  maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
} as const;

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const move = useMove();
  const today = useToday();
  return (
    <Gradient style={styles.gradient}>
      <View style={[styles.bar, { marginTop: insets.top }]}>
        <View style={styles.titles}>
          <Text
            {...TEXT_PROPS}
            variant="pageTitle"
            role="heading"
            numberOfLines={2}
          >
            {move.name}
          </Text>
          <Text
            {...TEXT_PROPS}
            variant="small"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {formatMoveSummary(move, today)}
          </Text>
        </View>
        <IconButton
          icon="document-text-outline"
          label="Reports & backup"
          color="onGradient"
          backgroundColor="onGradientTint"
          onPress={() => navigation.navigate('Exports')}
        />
        <IconButton
          icon="settings-outline"
          label="Settings"
          color="onGradient"
          backgroundColor="onGradientTint"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  gradient: { marginBottom: -HEADER_OVERLAP },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    marginBottom: HEADER_OVERLAP,
  },
  titles: { flex: 1 },
});
