import { ApiError, ConnectionError } from '../../api/errors';
import { i18n } from '../../locales/i18n';
import { StorageError } from '../../storage/LocalDatabase';

export interface ErrorDescription {
  title: string;
  message: string;
  isOffline: boolean;
  isSessionEnded: boolean;
}

const t = i18n.getFixedT(null, 'errors');

function getErrorKind(error: unknown) {
  if (error instanceof ConnectionError) {
    return 'offline';
  }
  if (error instanceof StorageError) {
    return 'storage';
  }
  if (!(error instanceof ApiError)) {
    return 'unexpected';
  }
  const { code } = error.problem;
  switch (code) {
    case 'unauthenticated':
    case 'notFound':
    case 'rateLimited':
    case 'unavailable':
    case 'mailUnavailable':
    case 'invalidEmail':
    case 'invalidRequest':
      return code;
    case 'bodyTooLarge':
      return 'invalidRequest';
    default:
      return 'unexpected';
  }
}

function formatWait(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes < 60
    ? t('wait.minutes', { count: minutes })
    : t('wait.hours', { count: Math.ceil(minutes / 60) });
}

/** Words any error for the user. A screen first handles the problem codes that are its own. */
export function describeError(error: unknown): ErrorDescription {
  const kind = getErrorKind(error);
  const retryAfterSeconds = error instanceof ApiError ? error.problem.retryAfterSeconds : undefined;
  return {
    title: t(`${kind}.title`),
    message: t(`${kind}.message`, { wait: formatWait(retryAfterSeconds ?? 60) }),
    isOffline: kind === 'offline',
    isSessionEnded: kind === 'unauthenticated',
  };
}
