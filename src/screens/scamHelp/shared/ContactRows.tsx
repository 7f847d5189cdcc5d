import { HotlineRow } from '../../../components/HotlineRow';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import type { Contact } from '../../../content/scamHelp/contacts';
import { useLinks } from '../../shared/useLinks';

export function ContactRows({ contacts }: { contacts: readonly Contact[] }) {
  const { callNumber, openWebPage } = useLinks();
  return (
    <RowGroup>
      {contacts.map(({ name, detail, channel, address }) =>
        channel === 'phone' ? (
          <HotlineRow
            key={name}
            title={name}
            subtitle={detail}
            phoneNumber={address}
            onCall={() => callNumber(address)}
          />
        ) : (
          <Row
            key={name}
            title={name}
            subtitle={detail}
            arrow="external"
            onPress={() => openWebPage(address)}
          />
        ),
      )}
    </RowGroup>
  );
}
