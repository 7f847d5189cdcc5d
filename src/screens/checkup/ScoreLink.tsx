import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Arrow } from '../../components/Arrow';
import { ScoreRing } from '../../components/ScoreRing';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../theme/useIsLargeText';

const NARROW_WINDOW_MAX_WIDTH = 359;
const NARROW_RING_SIZE = 80;

interface ScoreLinkProps {
  score: number;
  onPress: () => void;
  /** The text beside the ring, or under it at large text sizes. */
  children: ReactNode;
}

export function ScoreLink({ score, onPress, children }: ScoreLinkProps) {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width <= NARROW_WINDOW_MAX_WIDTH;
  return (
    <Touchable onPress={() => onPress()}>
      <Stack direction={isLargeText ? 'column' : 'row'} gap="lg">
        <ScoreRing score={score} size={isNarrow ? NARROW_RING_SIZE : undefined} />
        <Stack direction="row" gap="xs" fill={!isLargeText}>
          <Stack gap="none" fill>
            {children}
          </Stack>
          <Arrow kind="chevron" />
        </Stack>
      </Stack>
    </Touchable>
  );
}
