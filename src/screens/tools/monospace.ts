import { Platform } from 'react-native';

/** A system font in which 0 and O, and 1 and l, differ. */
export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
