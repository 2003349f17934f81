import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PressTarget } from '../ui/PressTarget';
import { Gradient } from './Gradient';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Forms show a close icon in place of the back chevron. */
  isForm?: boolean;
  action?: { label: string; onPress(): unknown };
}

const TEXT_PROPS = {
  color: 'onGradient',
  isCentered: true,
  maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
} as const;

export function ScreenHeader({
  title,
  subtitle,
  isForm,
  action,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Gradient>
      <View style={[styles.bar, { marginTop: insets.top }]}>
        <IconButton
          icon={isForm ? 'close' : 'chevron-back'}
          label={isForm ? 'Close' : 'Back'}
          color="onGradient"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <Text
            {...TEXT_PROPS}
            variant="header"
            role="heading"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text {...TEXT_PROPS} variant="small" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action ? (
          <PressTarget {...action} style={styles.action}>
            <Text {...TEXT_PROPS} variant="rowTitle">
              {action.label}
            </Text>
          </PressTarget>
        ) : (
          <View style={styles.action} />
        )}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  action: {
    minWidth: SIZES.control,
    minHeight: SIZES.control,
    justifyContent: 'center',
  },
});
