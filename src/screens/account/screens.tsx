import { Stack } from '../../routes/navigators';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const accountScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);
