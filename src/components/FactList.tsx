import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

/** Labelled values that wrap onto further lines, such as a record's dates. */
export function FactList({ facts }: { facts: readonly { label: string; value: string }[] }) {
  return (
    <View style={styles.list}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="secondary">{label}</Text>
          <Text variant="rowTitle">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
