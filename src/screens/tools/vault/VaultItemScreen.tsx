import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDialog } from '../../../components/DialogProvider';
import { EmptyState } from '../../../components/EmptyState';
import { HeroCard } from '../../../components/HeroCard';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { vaultItemCollection } from '../../../features/vault/collections';
import { countUnusedCodes, isRunningLow, type VaultItem } from '../../../features/vault/vaultItem';
import { useRecord } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { HeroHeading } from '../HeroHeading';
import { CodeRow } from './CodeRow';
import { useUnlockedVault, type VaultScreenProps } from './vaultContext';

export function VaultItemScreen({ navigation, route }: VaultScreenProps<'VaultItem'>) {
  const { t } = useTranslation(['tools', 'common']);
  const { itemId } = route.params;
  const rootNavigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const vault = useUnlockedVault();
  const sealedItem = useRecord(vaultItemCollection, itemId);
  const item = useMemo(() => sealedItem && vault.openItem(sealedItem), [vault, sealedItem]);
  const [isRevealed, setIsRevealed] = useState(false);

  // A deleted item has no record while its screen slides away.
  if (sealedItem === undefined) {
    return null;
  }
  const label = vault.openLabel(sealedItem)?.label;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: label ? t('vault.item.confirmTitle', { label }) : t('vault.item.confirmUnnamedTitle'),
      message: t('vault.item.confirmMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await vault.deleteItem(itemId);
      toast.show(t('vault.item.deleted'));
      navigation.goBack();
    }
  }

  const deleteButton = (
    <Button
      variant="dangerText"
      label={t('vault.item.delete')}
      onPress={() => confirmDeletion().catch(showError)}
    />
  );

  if (!item) {
    return (
      <Screen
        title={label || t('vault.item.title')}
        footer={
          <>
            <Button label={t('restore.title')} onPress={() => rootNavigation.navigate('Restore')} />
            {deleteButton}
          </>
        }
      >
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('vault.item.damagedTitle')}
          message={t('vault.item.damagedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('vault.item.title')}
      action={
        <IconButton
          icon="create-outline"
          label={t('common:edit')}
          onPress={() => navigation.navigate('VaultItemForm', { itemId })}
        />
      }
      footer={
        <Button
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'vault.item.hide' : 'vault.item.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    >
      <ItemSummary item={item} />
      <Section title={t('vault.item.codes')} detail={t('vault.item.tickHint')}>
        <RowGroup>
          {item.codes.map((code, index) => (
            <CodeRow
              key={code.value}
              code={code}
              number={index + 1}
              isRevealed={isRevealed}
              onUsedChange={(isUsed) =>
                vault.setCodeUsed(itemId, code.value, isUsed).catch(showError)
              }
            />
          ))}
        </RowGroup>
      </Section>
      {item.notes !== '' && (
        <Section title={t('vault.item.notes')}>
          <Card>
            {isRevealed ? (
              <Text>{item.notes}</Text>
            ) : (
              <Text variant="secondary">{t('vault.item.notesHidden')}</Text>
            )}
          </Card>
        </Section>
      )}
      {deleteButton}
    </Screen>
  );
}

function ItemSummary({ item }: { item: VaultItem }) {
  const { t } = useTranslation('tools', { keyPrefix: 'vault' });
  const unusedCount = countUnusedCodes(item.codes);
  const unusedLabel = t('item.unused', { unusedCount, count: item.codes.length });
  return (
    <>
      <HeroCard>
        <HeroHeading icon="key" title={item.label || t('unnamed')} message={item.username} />
        <Stack gap="sm">
          <ProgressBar label={unusedLabel} value={unusedCount} max={item.codes.length} />
          <Text variant="label">{unusedLabel}</Text>
        </Stack>
      </HeroCard>
      {isRunningLow(unusedCount, item.codes.length) && (
        <Banner tone="warning" title={t('item.runningLowTitle')} message={t('item.runningLow')} />
      )}
    </>
  );
}
