import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { MAX_WORD_COUNT, MIN_WORD_COUNT } from '../../../features/passwordGenerator/passphrase';
import {
  CHARACTER_SET_NAMES,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  type CharacterSetName,
} from '../../../features/passwordGenerator/password';
import { GENERATOR_MODES, useGenerator } from '../../../features/passwordGenerator/useGenerator';
import { useCopyText } from '../../shared/useCopyText';
import { LengthControl } from './LengthControl';
import { SecretCard } from './SecretCard';

const PRESET_LENGTHS = [12, 16, 20, 32, 64];
const PRESET_WORD_COUNTS = [4, 5, 6, 8, 10];

export function PasswordGeneratorScreen() {
  const { t } = useTranslation('tools', { keyPrefix: 'generator' });
  const copyText = useCopyText();
  const { settings, secret, strength, regenerate } = useGenerator();
  const isPassword = settings.mode === 'password';

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="copy-outline"
          label={t(isPassword ? 'copyPassword' : 'copyPassphrase')}
          onPress={() => copyText(secret)}
        />
      }
    >
      <SegmentedControl
        label={t('modeLabel')}
        options={GENERATOR_MODES.map((mode) => ({ value: mode, label: t(mode) }))}
        value={settings.mode}
        onChange={(mode) => regenerate({ mode })}
      />
      <SecretCard
        secret={secret}
        isPassphrase={!isPassword}
        strength={strength}
        onRegenerate={() => regenerate()}
      />
      {isPassword ? (
        <>
          <LengthControl
            value={settings.length}
            valueLabel={t('characterCount', { count: settings.length })}
            min={MIN_PASSWORD_LENGTH}
            max={MAX_PASSWORD_LENGTH}
            presets={PRESET_LENGTHS}
            onChange={(length) => regenerate({ length })}
          />
          <CharacterSetSwitches
            value={settings.characterSets}
            onChange={(characterSets) => regenerate({ characterSets })}
          />
        </>
      ) : (
        <>
          <LengthControl
            value={settings.wordCount}
            valueLabel={t('wordCount', { count: settings.wordCount })}
            min={MIN_WORD_COUNT}
            max={MAX_WORD_COUNT}
            presets={PRESET_WORD_COUNTS}
            onChange={(wordCount) => regenerate({ wordCount })}
          />
          <RowGroup>
            <SwitchRow
              title={t('capitalsAndDigit')}
              subtitle={t('capitalsAndDigitDetail')}
              value={settings.hasCapitalsAndDigit}
              onChange={(hasCapitalsAndDigit) => regenerate({ hasCapitalsAndDigit })}
            />
          </RowGroup>
        </>
      )}
      <Banner message={t('note')} />
    </Screen>
  );
}

interface CharacterSetSwitchesProps {
  value: readonly CharacterSetName[];
  onChange: (value: CharacterSetName[]) => void;
}

function CharacterSetSwitches({ value, onChange }: CharacterSetSwitchesProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'generator' });
  return (
    <RowGroup>
      {CHARACTER_SET_NAMES.map((name) => {
        const isSelected = value.includes(name);
        const isOnlySelection = isSelected && value.length === 1;
        return (
          <SwitchRow
            key={name}
            title={t(`sets.${name}`)}
            subtitle={isOnlySelection ? t('lastSet') : undefined}
            value={isSelected}
            disabled={isOnlySelection}
            onChange={(isOn) =>
              onChange(isOn ? [...value, name] : value.filter((other) => other !== name))
            }
          />
        );
      })}
    </RowGroup>
  );
}
