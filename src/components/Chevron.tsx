import { Icon } from './Icon';

/** Marks a row that opens something. */
export function Chevron() {
  return <Icon name="chevron-forward" size={18} tone="faint" />;
}
