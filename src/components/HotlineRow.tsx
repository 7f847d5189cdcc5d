import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { RowContent, rowStyles } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HotlineRowProps {
  title: string;
  subtitle?: string;
  phoneNumber: string;
  onCall: () => void;
}

/** A row that shows a phone number and calls it when pressed. */
export function HotlineRow({ title, subtitle, phoneNumber, onCall }: HotlineRowProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${t('call', { phoneNumber })}, ${title}`}
      accessibilityHint={subtitle}
      onPress={() => onCall()}
      style={rowStyles.row}
    >
      <RowContent title={title} subtitle={subtitle}>
        <Text variant="rowTitle" color="primary">
          {phoneNumber}
        </Text>
      </RowContent>
      <View style={styles.callButton}>
        <Icon name="call" size={20} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  callButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
