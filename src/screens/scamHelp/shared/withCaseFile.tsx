import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useCaseFiles } from '../../../features/scamHelp/hooks';
import type { CaseFile } from '../../../features/scamHelp/records';
import type { ScreenProps, StackRoutes } from '../../../routes/navigators';

export type CaseScreenProps<Name extends keyof StackRoutes> = ScreenProps<Name> & {
  file: CaseFile;
};

export function MissingRecordScreen() {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  return (
    <Screen title={t('guide.title')}>
      <EmptyState
        icon="folder-open-outline"
        tone="neutral"
        title={t('case.missingTitle')}
        message={t('case.missingMessage')}
        action={{
          label: t('case.missingAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'ScamHelp' }, { pop: true }),
        }}
      />
    </Screen>
  );
}

/** Gives `CaseComponent` the case in its route, or explains that the case no longer exists. */
export function withCaseFile<Props extends { route: { params: { caseId: string } } }>(
  CaseComponent: ComponentType<Props & { file: CaseFile }>,
): ComponentType<Props> {
  return function CaseRoute(props: Props) {
    const { caseId } = props.route.params;
    const file = useCaseFiles().find(({ scamCase }) => scamCase.id === caseId);
    return file ? <CaseComponent key={caseId} {...props} file={file} /> : <MissingRecordScreen />;
  };
}
