import type { IconName } from '../../components/Icon';
import type { ResultStatus } from '../../features/breaches/alerts';
import type { Tone } from '../../theme/themes';

export const RESULT_APPEARANCES: Record<ResultStatus, { icon: IconName; tone: Tone }> = {
  nothingFound: { icon: 'checkmark', tone: 'success' },
  found: { icon: 'warning-outline', tone: 'danger' },
  alertsDeleted: { icon: 'alert-circle-outline', tone: 'warning' },
  allHandled: { icon: 'checkmark', tone: 'success' },
};
