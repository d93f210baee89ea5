import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: keyof typeof ICONS;
  isChecked: boolean;
}

/** A list row that is a radio button or a checkbox. The mark leads the row unless `leading` is given. */
export function ChoiceRow({ role, isChecked, leading, ...rowProps }: ChoiceRowProps) {
  const mark = (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      color={isChecked ? 'primaryText' : 'secondaryText'}
      size={26}
    />
  );
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={leading ?? mark}
      trailing={leading !== undefined && mark}
      {...rowProps}
    />
  );
}
