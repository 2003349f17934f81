import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ToggleRowProps } from './SwitchRow';

export function CheckboxRow({
  onChange,
  ...props
}: ToggleRowProps): ReactElement {
  const { isChecked } = props;
  return (
    <ListRow
      {...props}
      role="checkbox"
      onPress={() => onChange(!isChecked)}
      accessory={
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          color={isChecked ? 'primary' : 'inputBorder'}
          size={28}
        />
      }
    />
  );
}
