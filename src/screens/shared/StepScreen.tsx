import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Screen } from '../../components/Screen';
import { useAndroidBack } from '../../components/useAndroidBack';

type StepScreenProps = ComponentProps<typeof Screen> & { onBack: () => void };

/** One step of a flow within a single route. Android's back button acts like the header's. */
export function StepScreen(props: StepScreenProps) {
  return (
    <>
      {useIsFocused() && <AndroidBackHandler onBack={props.onBack} />}
      <Screen {...props} />
    </>
  );
}

function AndroidBackHandler({ onBack }: { onBack: () => void }) {
  useAndroidBack(onBack);
  return null;
}
