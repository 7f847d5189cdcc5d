import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import {
  findProduct,
  getYearlySavingPercent,
  isSameChoice,
  TIERS,
  type PlanChoice,
} from '../../features/plan/products';
import { getRenewalChoice, type Subscription } from '../../features/plan/subscription';
import type { StoreProduct } from '../../platform/billing';
import { TierCard } from './TierCard';

interface PlanPickerProps {
  products: StoreProduct[];
  current: Subscription | undefined;
  value: PlanChoice;
  onChange: (choice: PlanChoice) => void;
}

export function PlanPicker({ products, current, value, onChange }: PlanPickerProps) {
  const { t } = useTranslation('plan');
  const percent = getYearlySavingPercent(products, value.tier);

  function getBadge(choice: PlanChoice) {
    if (current && isSameChoice(choice, current)) {
      return t('offer.current');
    }
    const isScheduled = current && isSameChoice(choice, getRenewalChoice(current));
    return isScheduled ? t('offer.scheduled') : undefined;
  }

  return (
    <>
      <SegmentedControl
        label={t('periods.label')}
        options={[
          { value: 'month', label: t('periods.month') },
          {
            value: 'year',
            label: percent > 0 ? t('offer.yearlySaving', { percent }) : t('periods.year'),
          },
        ]}
        value={value.period}
        onChange={(period) => onChange({ tier: value.tier, period })}
      />
      <Stack role="radiogroup" aria-label={t('offer.choose')} gap="sm">
        {TIERS.map((tier) => {
          const choice = { tier, period: value.period };
          const product = findProduct(products, choice);
          return (
            product && (
              <TierCard
                key={tier}
                choice={choice}
                product={product}
                badge={getBadge(choice)}
                isSelected={tier === value.tier}
                onSelect={() => onChange(choice)}
              />
            )
          );
        })}
      </Stack>
    </>
  );
}
