import type { ScreenProps } from '../../routes/navigators';
import { CheckResultView } from './CheckResultView';

export function FirmResultScreen({ route }: ScreenProps<'FirmResult'>) {
  return <CheckResultView request={route.params.request} initialResult={route.params.result} />;
}
