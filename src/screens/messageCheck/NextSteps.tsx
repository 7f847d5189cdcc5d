import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useToast } from '../../components/ToastProvider';
import { REPORTING } from '../../content/messageCheck/reporting';
import type { Verdict } from '../../features/messageCheck/verdict';
import { useServices } from '../../platform/ServicesContext';
import { useShowError } from '../shared/errorViews';
import { useLinks } from '../shared/useLinks';

export function NextSteps({ verdict, hasLink }: { verdict: Verdict; hasLink: boolean }) {
  const { t } = useTranslation('messageCheck');
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const { openWebPage } = useLinks();
  const toast = useToast();
  const showError = useShowError();
  const isOk = verdict === 'ok';

  function copyReportAddress() {
    clipboard
      .setText(REPORTING.emailAddress)
      .then(() => toast.show(t('steps.addressCopied')), showError);
  }

  return (
    <Section title={t('steps.title')}>
      <RowGroup>
        {verdict === 'unknown' && (
          <Row icon="call-outline" title={t('steps.contact')} subtitle={t('steps.contactDetail')} />
        )}
        <Row
          icon="help-buoy-outline"
          title={t(isOk ? 'steps.doubt' : 'steps.help')}
          subtitle={t(isOk ? 'steps.doubtDetail' : 'steps.helpDetail')}
          arrow="chevron"
          onPress={() => navigation.navigate('Tabs', { screen: 'ScamHelp' }, { pop: true })}
        />
        {/* Not an sms: link with the text in it: a messaging app would fetch a link preview. */}
        {!isOk && (
          <Row
            icon="chatbubble-outline"
            title={t('steps.reportText', { number: REPORTING.textNumber })}
            subtitle={t('steps.reportTextDetail')}
          />
        )}
        {!isOk && (
          <Row
            icon="mail-outline"
            title={t('steps.reportEmail', { address: REPORTING.emailAddress })}
            subtitle={t('steps.reportEmailDetail')}
            arrow="none"
            onPress={copyReportAddress}
          />
        )}
        {verdict === 'risk' && hasLink && (
          <Row
            icon="flag-outline"
            title={t('steps.reportWebsite')}
            subtitle={t('steps.reportWebsiteDetail')}
            arrow="external"
            onPress={() => openWebPage(REPORTING.websiteUrl)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
