import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../domain/labels';
import { useIsSingleColumn } from '../../hooks/useIsSingleColumn';
import { SIZES, SPACING, type Tone } from '../../theme';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { PressTarget } from './PressTarget';

const ICON_SIZE = 44;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** The current setting, shown before the accessory. */
  value?: string;
  /** Defaults to a chevron. */
  accessory?: ReactNode;
  /** The text of accessory, for screen readers. */
  accessoryLabel?: string;
  role?: 'button' | 'switch' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress(): unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  value,
  accessory,
  accessoryLabel,
  isChecked,
  ...props
}: ListRowProps): ReactElement {
  // Large text takes the icon's width.
  const isSingleColumn = useIsSingleColumn();
  return (
    <PressTarget
      {...props}
      label={joinLabels([title, value, subtitle, accessoryLabel], ', ')}
      aria-checked={isChecked}
      style={styles.row}
    >
      {icon && !isSingleColumn && (
        <IconCircle icon={icon} tone={tone} size={ICON_SIZE} />
      )}
      <View style={styles.texts}>
        <Text
          variant="bodyMedium"
          color={tone === 'error' ? 'error' : 'text'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            numberOfLines={isSingleColumn ? undefined : 4}
            variant="small"
            color="textSecondary"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="small" color="textSecondary">
          {value}
        </Text>
      )}
      {accessory ?? <Icon name="chevron-forward" />}
    </PressTarget>
  );
}

/** Separates ListRows that have icons with dividers. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const inset = useIsSingleColumn() ? 0 : ICON_SIZE + SPACING.md;
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset={inset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginVertical: -SPACING.sm },
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
