import { Icon } from './Icon';

/** Shows the state of the checkbox or radio row that contains it. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="checkmark-circle" size={24} tone="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} tone="faint" />
  );
}
