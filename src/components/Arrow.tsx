import { Icon } from './Icon';
import type { ColorName } from '../theme/themes';

/** `chevron` opens more content in the app, `external` leaves it, and `none` acts in place. */
export type ArrowKind = 'chevron' | 'external' | 'none';

interface ArrowProps {
  kind: ArrowKind;
  size?: number;
  color?: ColorName;
}

export function Arrow({ kind, size = 20, color = 'textSecondary' }: ArrowProps) {
  if (kind === 'none') {
    return null;
  }
  const name = kind === 'chevron' ? 'chevron-forward' : 'open-outline';
  return <Icon name={name} size={size} color={color} />;
}
