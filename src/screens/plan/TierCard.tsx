import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  formatMonthlyEquivalent,
  SEAT_COUNTS,
  type PlanChoice,
} from '../../features/plan/products';
import type { StoreProduct } from '../../platform/billing';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

interface TierCardProps {
  choice: PlanChoice;
  product: StoreProduct;
  badge?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function TierCard({ choice, product, badge, isSelected, onSelect }: TierCardProps) {
  const { t } = useTranslation('plan');
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[cardStyles.surface, styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'primary' : 'controlBorder'}
      />
      <Stack fill direction={isLargeText ? 'column' : 'row'} gap="sm">
        <Stack fill={!isLargeText} gap="none">
          <Text variant="section">{t(`tiers.${choice.tier}`)}</Text>
          <Text variant="secondary">{t('offer.seats', { count: SEAT_COUNTS[choice.tier] })}</Text>
          {badge !== undefined && (
            <View style={styles.badge}>
              <Pill tone="success" label={badge} />
            </View>
          )}
        </Stack>
        <Stack gap="none" align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Text variant="section">
            {t(`price.${choice.period}Short`, { price: product.displayPrice })}
          </Text>
          {choice.period === 'year' && (
            <Text variant="secondary">
              {t('price.monthShort', { price: formatMonthlyEquivalent(product) })}
            </Text>
          )}
        </Stack>
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  badge: { marginTop: spacing.xs },
}));
