import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/ListScreen';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import packages from '../../content/settings/licences.gen.json';

export function LicencesScreen() {
  const { t } = useTranslation('settings');
  return (
    <ListScreen
      title={t('about.licences')}
      items={packages}
      getKey={({ name }) => name}
      renderRow={({ name, licence, copyright }) => (
        <Row title={name} subtitle={copyright} trailing={<Pill label={licence} tone="neutral" />} />
      )}
    />
  );
}
