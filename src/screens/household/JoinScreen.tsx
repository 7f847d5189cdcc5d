import { useState } from 'react';
import { formatInviteCode } from '../../features/household/inviteCode';
import type { OpenedInvite } from '../../features/household/requests';
import type { ScreenProps } from '../../routes/navigators';
import { JoinCodeStep } from './JoinCodeStep';
import { JoinDetailsStep } from './JoinDetailsStep';
import { JoinedStep } from './JoinedStep';

/** The steps share one route, so that the opened invite's keys never enter navigation state. */
export function JoinScreen({ route }: ScreenProps<'JoinHousehold'>) {
  const [invite, setInvite] = useState<OpenedInvite | null>(null);
  const [step, setStep] = useState<'code' | 'details' | 'joined'>('code');

  function showDetails(openedInvite: OpenedInvite): void {
    setInvite(openedInvite);
    setStep('details');
  }

  if (invite === null || step === 'code') {
    const initialCode = invite ? formatInviteCode(invite.code) : (route.params?.code ?? '');
    return (
      <JoinCodeStep
        initialCode={initialCode}
        isFromLink={invite === null && initialCode !== ''}
        onOpened={showDetails}
      />
    );
  }
  return step === 'joined' ? (
    <JoinedStep isReconnection={invite.preview.isReconnect} />
  ) : (
    <JoinDetailsStep
      invite={invite}
      onBack={() => setStep('code')}
      onJoined={() => setStep('joined')}
    />
  );
}
