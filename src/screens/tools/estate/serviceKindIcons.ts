import type { IconName } from '../../../components/Icon';
import type { ServiceKind } from '../../../content/tools/estate';

export const SERVICE_KIND_ICONS: Record<ServiceKind, IconName> = {
  email: 'mail-outline',
  money: 'wallet-outline',
  bills: 'home-outline',
  social: 'people-outline',
  photos: 'images-outline',
  subscriptions: 'cart-outline',
  devices: 'phone-portrait-outline',
  other: 'ellipsis-horizontal',
};
