import { useNavigation } from '@react-navigation/native';
import { useSession } from './hooks';

/**
 * Returns a function that opens sign-in if there is no session, and resolves once the user is back
 * on the calling screen: true if they are signed in. The overview is loaded by then.
 */
export function useRequireSignIn(): () => Promise<boolean> {
  const navigation = useNavigation();
  const session = useSession();

  return async function requireSignIn() {
    if (session.token !== null) {
      return true;
    }
    await new Promise<void>((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
      navigation.navigate('SignIn');
    });
    return session.token !== null;
  };
}
