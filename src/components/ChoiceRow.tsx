import { triggerHaptic } from '@/lib/triggerHaptic';

import { CardRow, type CardRowProps } from './CardRow';
import { CheckMark } from './CheckMark';
import { SwitchIndicator } from './SwitchIndicator';

interface Props extends Pick<
  CardRowProps,
  'title' | 'caption' | 'icon' | 'disabled' | 'requiresServer'
> {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A card that is, as a whole, one checkbox, radio button or switch. */
export function ChoiceRow({ role, isChecked, onChange, ...props }: Props) {
  const Indicator = role === 'switch' ? SwitchIndicator : CheckMark;

  function handlePress() {
    if (role === 'radio' && isChecked) return;
    triggerHaptic(role === 'switch' ? 'toggle' : 'choice');
    onChange(!isChecked);
  }

  return (
    <CardRow
      role={role}
      aria-checked={isChecked}
      isSelected={role === 'radio' && isChecked}
      trailing={<Indicator isChecked={isChecked} />}
      onPress={handlePress}
      {...props}
    />
  );
}
