import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  value: string;
  size: number;
  color: string;
}

/** The dark modules of a QR code. The parent supplies the light margin that scanners need. */
export function QrCode({ value, size, color }: QrCodeProps) {
  const { data, size: moduleCount } = useMemo(
    () => encode(value, { ecc: 'M', border: 0 }),
    [value],
  );
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
