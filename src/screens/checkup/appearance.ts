import type { IconName } from '../../components/Icon';
import type { Area } from '../../content/checkup/areas';
import type { Level } from '../../features/checkup/types';
import type { Tone } from '../../theme/themes';

export const AREA_ICONS: Record<Area, IconName> = {
  breaches: 'mail-outline',
  passwords: 'key-outline',
  twoStep: 'shield-checkmark-outline',
  device: 'phone-portrait-outline',
  phone: 'call-outline',
  social: 'people-outline',
};

export const LEVEL_TONES: Record<Level, Tone> = {
  unknown: 'neutral',
  poor: 'danger',
  fair: 'warning',
  good: 'success',
  strong: 'success',
};
