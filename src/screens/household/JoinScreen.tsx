import { useState } from 'react';
import type { OpenedInvite } from '../../features/household/requests';
import type { ScreenProps } from '../../routes/navigators';
import { JoinCodeStep } from './JoinCodeStep';
import { JoinDetailsStep } from './JoinDetailsStep';
import { JoinedStep } from './JoinedStep';

/** The steps share one route, so that the opened invite's keys never enter navigation state. */
export function JoinScreen({ route }: ScreenProps<'JoinHousehold'>) {
  const [invite, setInvite] = useState<OpenedInvite | null>(null);
  const [hasJoined, setHasJoined] = useState(false);

  if (invite === null) {
    return <JoinCodeStep initialCode={route.params?.code ?? ''} onOpened={setInvite} />;
  }
  return hasJoined ? (
    <JoinedStep isReconnection={invite.preview.isReconnect} />
  ) : (
    <JoinDetailsStep invite={invite} onJoined={() => setHasJoined(true)} />
  );
}
