import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Logo } from '../../components/Logo';
import { useServices } from '../../platform/ServicesContext';

/** Hides the screen while the app is inactive, which is when iOS shows it in the app switcher. */
export function AppSwitcherCover() {
  const { appState } = useServices();
  const status = useSyncExternalStore(appState.subscribe, () => appState.getStatus());
  if (status === 'active') {
    return null;
  }
  return (
    <Gradient testID="app-switcher-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={72} />
    </Gradient>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
