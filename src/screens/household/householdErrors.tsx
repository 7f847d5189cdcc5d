import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { useDialog } from '../../components/DialogProvider';
import {
  MissingKeyError,
  OwnInviteError,
  WrongSecretError,
} from '../../features/household/requests';
import { ErrorBanner, useShowError } from '../shared/errorViews';

const PROBLEM_CODES = [
  'inviteNotFound',
  'inviteUsed',
  'inviteExpired',
  'inviteRevoked',
  'alreadyOnPlan',
  'noSeatAvailable',
  'planRequired',
  'ownProfileRequired',
] as const;

function getHouseholdProblem(error: unknown) {
  if (error instanceof WrongSecretError) {
    return 'wrongSecret';
  }
  if (error instanceof OwnInviteError) {
    return 'ownInvite';
  }
  if (error instanceof MissingKeyError) {
    return 'missingKey';
  }
  return PROBLEM_CODES.find((code) => code === getProblemCode(error));
}

export function HouseholdErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('household', { keyPrefix: 'problems' });
  const problem = getHouseholdProblem(error);
  return problem ? (
    <Banner
      scrollsIntoView
      tone="danger"
      title={t(`${problem}.title`)}
      message={t(`${problem}.message`)}
    />
  ) : (
    <ErrorBanner error={error} onRetry={onRetry} />
  );
}

/** Returns a function that shows a household error in a dialog. */
export function useShowHouseholdError(): (error: unknown) => Promise<void> {
  const { t } = useTranslation('household', { keyPrefix: 'problems' });
  const navigation = useNavigation();
  const dialog = useDialog();
  const showError = useShowError();

  return async function showHouseholdError(error) {
    const problem = getHouseholdProblem(error);
    if (problem === undefined) {
      showError(error);
      return;
    }
    const text = { title: t(`${problem}.title`), message: t(`${problem}.message`) };
    if (problem !== 'ownProfileRequired') {
      await dialog.showMessage(text);
    } else if (await dialog.confirm({ ...text, confirmLabel: t('ownProfileRequired.action') })) {
      navigation.navigate('ProfileForm');
    }
  };
}
