import { useNavigation } from '@react-navigation/native';

/** Returns a function that drops every open screen, since they may show data that has just gone. */
export function useLeaveSettings(): () => void {
  const navigation = useNavigation();
  return () => navigation.reset({ routes: [{ name: 'Tabs' }] });
}
