import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import type { AppDestination, GuideLink } from '../../content/checkup/guides/types';
import { useLinks } from '../shared/useLinks';

interface GuideLinkButtonProps {
  link: GuideLink;
  profileId: string;
}

export function GuideLinkButton({ link, profileId }: GuideLinkButtonProps) {
  const navigation = useNavigation();
  const { callNumber, openWebPage } = useLinks();
  const appearance = { label: link.label, variant: 'tinted', isCompact: true } as const;

  const openDestination: Record<AppDestination, () => void> = {
    breachCheck: () => navigation.navigate('BreachCheck', { profileId }),
    passwordGenerator: () => navigation.navigate('PasswordGenerator'),
    vault: () => navigation.navigate('Vault'),
    messageCheck: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Check', params: { segment: 'message' } },
        { pop: true },
      ),
  };

  switch (link.kind) {
    case 'web':
      return (
        <Button {...appearance} trailingIcon="open-outline" onPress={() => openWebPage(link.url)} />
      );
    case 'phone':
      return <Button {...appearance} icon="call" onPress={() => callNumber(link.phoneNumber)} />;
    case 'app':
      return (
        <Button
          {...appearance}
          trailingIcon="chevron-forward"
          onPress={openDestination[link.destination]}
        />
      );
  }
}
