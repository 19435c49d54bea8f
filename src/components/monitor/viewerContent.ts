import type { Tone } from '@/theme/colorSchemes';

import type { ButtonProps } from '../Button';
import type { IconButtonProps } from '../IconButton';

export interface ViewerStatus {
  label: string;
  tone: Tone;
}

export interface ViewerNotice {
  banner?: { tone: 'accent' | 'warning' | 'danger'; title: string; message?: string };
  actions?: Omit<ButtonProps, 'style'>[];
}

export type ViewerTool = Pick<
  IconButtonProps,
  'icon' | 'label' | 'onPress' | 'isActive' | 'disabled'
>;
