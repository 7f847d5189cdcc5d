import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { vaultItemCollection } from '../../../features/vault/collections';
import { isRunningLow, type SealedItem } from '../../../features/vault/vaultItem';
import { useRecords } from '../../../storage/hooks';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { SECRET_INPUT_PROPS } from '../secretInputProps';
import { useUnlockedVault, useVaultLockContext, type VaultScreenProps } from './vaultContext';

export function VaultListScreen({ navigation }: VaultScreenProps<'VaultList'>) {
  const { t } = useTranslation('tools', { keyPrefix: 'vault' });
  const { lock } = useVaultLockContext();
  const vault = useUnlockedVault();
  const sealedItems = useRecords(vaultItemCollection);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => vault.findItems(sealedItems, query), [vault, sealedItems, query]);
  const isEmpty = sealedItems.length === 0;

  function openForm(): void {
    // A query left in place could hide the new item.
    setQuery('');
    navigation.navigate('VaultItemForm');
  }

  return (
    <ListScreen
      title={t('title')}
      action={<IconButton icon="lock-closed-outline" label={t('lock')} onPress={lock} />}
      footer={<Button icon="add" label={t('add')} onPress={openForm} />}
      items={matches}
      getKey={({ id }) => id}
      renderRow={(sealedItem) => (
        <ItemRow
          sealedItem={sealedItem}
          onPress={() => navigation.navigate('VaultItem', { itemId: sealedItem.id })}
        />
      )}
      listHeader={
        !isEmpty && (
          <TextField
            {...SECRET_INPUT_PROPS}
            label={t('search')}
            placeholder={t('searchPlaceholder')}
            returnKeyType="search"
            clearButtonMode="while-editing"
            trailing={<Icon name="search" size={20} color="textSecondary" />}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      emptyState={
        isEmpty ? (
          <EmptyState icon="key-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('noMatchTitle')}
            message={t('noMatchMessage')}
          />
        )
      }
    />
  );
}

/** Decrypts its label when the list mounts it, so rows far outside the viewport stay encrypted. */
function ItemRow({ sealedItem, onPress }: { sealedItem: SealedItem; onPress: () => void }) {
  const { t } = useTranslation('tools', { keyPrefix: 'vault' });
  const isLargeText = useIsLargeText();
  const itemLabel = useUnlockedVault().openLabel(sealedItem);
  if (!itemLabel?.label) {
    return (
      <Row
        icon="alert-circle-outline"
        tone="warning"
        title={t('unnamed')}
        subtitle={t('unnamedDetail')}
        arrow="chevron"
        onPress={onPress}
      />
    );
  }
  const { label, username, codeCount, unusedCodeCount } = itemLabel;
  return (
    <Row
      leading={isLargeText ? undefined : <Avatar name={label} />}
      title={label}
      subtitle={username}
      trailing={
        <Pill
          tone={isRunningLow(unusedCodeCount, codeCount) ? 'warning' : 'primary'}
          label={
            unusedCodeCount > 0 ? t('unusedCount', { count: unusedCodeCount }) : t('noneUnused')
          }
        />
      }
      arrow="chevron"
      onPress={onPress}
    />
  );
}
