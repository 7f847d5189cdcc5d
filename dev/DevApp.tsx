import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { App } from '../App';
import type { Services } from '../src/platform/services';

/** The app, with a label that says that the dev server's data is invented. */
export function DevApp({ services }: { services: Services }) {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <SafeAreaView edges={['top']} style={styles.overlay}>
        <View testID="dev-label" style={styles.label}>
          <Text allowFontScaling={false} style={styles.text}>
            Dev: breach and firm data are samples
          </Text>
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, alignSelf: 'center', pointerEvents: 'none' },
  label: { paddingHorizontal: 8, borderRadius: 6, backgroundColor: '#FFC44D' },
  text: { fontSize: 10, lineHeight: 12, fontWeight: '600', color: '#0B2B45' },
});
