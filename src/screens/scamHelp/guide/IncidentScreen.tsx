import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { Field } from '../../../components/Field';
import { FormChoiceField, FormRadioList, FormTextField } from '../../../components/FormFields';
import { SITUATIONS } from '../../../content/scamHelp/guideSteps';
import { REGIONS } from '../../../content/scamHelp/regions';
import { usePreferences } from '../../../features/preferences/preferences';
import { incidentFormSchema } from '../../../features/scamHelp/forms';
import { toggleSituation } from '../../../features/scamHelp/guide';
import { useIncident } from '../../../features/scamHelp/hooks';
import { incidentCollection } from '../../../features/scamHelp/collections';
import { buildDraftId, updateIncident } from '../../../features/scamHelp/writes';
import type { ScreenProps } from '../../../routes/navigators';
import { useDatabase } from '../../../storage/hooks';
import { useDraftForm } from '../../../storage/useDraftForm';
import { spacing } from '../../../theme/tokens';
import { DraftFormScreen } from '../../shared/DraftFormScreen';

const PERSONS = ['me', 'someoneElse'] as const;

export function IncidentScreen({ route }: ScreenProps<'ScamIncident'>) {
  const { t } = useTranslation('scamHelp');
  const database = useDatabase();
  const incident = useIncident(route.params.incidentId);
  const defaultRegion = usePreferences().region;
  // An unstored incident gets a new id at each launch, so its draft needs a fixed one.
  const isStored = database.get(incidentCollection, incident.id) !== undefined;
  const [draftId] = useState(buildDraftId(isStored ? incident.id : 'new', 'incident'));
  const draft = useDraftForm({
    draftId,
    resolver: zodResolver(incidentFormSchema),
    defaultValues: {
      situations: incident.situations,
      person: incident.personName ? ('someoneElse' as const) : ('me' as const),
      personName: incident.personName,
      region: incident.region ?? defaultRegion,
    },
  });
  const { control } = draft.form;
  const { field: situations } = useController({ control, name: 'situations' });
  const person = useWatch({ control, name: 'person' });

  return (
    <DraftFormScreen
      title={t('incident.title')}
      draft={draft}
      onSave={(answers) => updateIncident(database, incident, answers)}
    >
      <FormRadioList
        control={control}
        name="person"
        label={t('incident.personLabel')}
        options={PERSONS.map((value) => ({ value, label: t(`incident.persons.${value}`) }))}
      />
      {person === 'someoneElse' && (
        <FormTextField
          control={control}
          name="personName"
          label={t('incident.personName')}
          hint={t('incident.personNameHint')}
          autoCapitalize="words"
        />
      )}
      <Field label={t('incident.situationsLabel')}>
        <Card style={styles.situations}>
          {SITUATIONS.map((situation) => (
            <Checkbox
              key={situation}
              label={t(`situations.${situation}`)}
              value={situations.value.includes(situation)}
              onChange={() => situations.onChange(toggleSituation(situations.value, situation))}
            />
          ))}
        </Card>
      </Field>
      <FormChoiceField
        control={control}
        name="region"
        label={t(`incident.regionLabel.${person}`)}
        hint={t('incident.regionHint')}
        options={REGIONS.map((value) => ({ value, label: t(`regions.${value}`) }))}
      />
    </DraftFormScreen>
  );
}

const styles = StyleSheet.create({ situations: { gap: spacing.xs, paddingVertical: spacing.sm } });
