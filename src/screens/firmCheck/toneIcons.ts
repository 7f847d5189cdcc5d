import type { IconName } from '../../components/Icon';
import type { ResultTone } from '../../features/firmCheck/types';

export const TONE_ICONS: Record<ResultTone, IconName> = {
  danger: 'warning-outline',
  warning: 'alert',
  neutral: 'information-circle-outline',
  success: 'checkmark',
};
