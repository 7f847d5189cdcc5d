import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { rowStyles } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Tick, tickRowStyles } from '../../../components/TickRow';
import type { RecoveryCode } from '../../../features/vault/vaultItem';
import { spacing } from '../../../theme/tokens';
import { MONOSPACE_FONT_FAMILY } from '../monospace';
import { useCopyText } from '../../shared/useCopyText';

const MASK = '••••••••';

interface CodeRowProps {
  code: RecoveryCode;
  /** The code's position, from 1. It names the controls without revealing the code. */
  number: number;
  isRevealed: boolean;
  onUsedChange: (isUsed: boolean) => void;
}

export function CodeRow({ code, number, isRevealed, onUsedChange }: CodeRowProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'vault.item' });
  const copyText = useCopyText();
  const placeholder = code.isUsed ? t('used') : MASK;
  return (
    <View style={tickRowStyles.row}>
      <Tick title={t('codeName', { number })} isDone={code.isUsed} onToggle={onUsedChange} />
      <View style={[rowStyles.row, tickRowStyles.afterTick, styles.content]}>
        <Text
          aria-label={isRevealed ? undefined : t('hiddenCode', { number })}
          color={code.isUsed ? 'textSecondary' : 'text'}
          style={[styles.code, isRevealed && code.isUsed && styles.usedCode]}
        >
          {isRevealed ? code.value : placeholder}
        </Text>
        <IconButton
          icon="copy-outline"
          color="primary"
          label={t('copyCode', { number })}
          onPress={() => copyText(code.value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs + 2 },
  code: { flex: 1, minWidth: 0, fontFamily: MONOSPACE_FONT_FAMILY, fontSize: 18 },
  usedCode: { textDecorationLine: 'line-through' },
});
