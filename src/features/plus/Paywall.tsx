import type { PlusFeature } from '@/core/tiers';
import { Card } from '@/design/Card';
import {
  FileTextIcon,
  LayoutGridIcon,
  PersonStandingIcon,
  SlidersHorizontalIcon,
  SparklesIcon,
  SyringeIcon,
  TargetIcon,
  WatchIcon,
} from '@/design/icons';
import { Column } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PurchasePanel } from './PurchasePanel';

const text = strings.plus;

export function Paywall({ feature }: { feature: PlusFeature | undefined }) {
  return (
    <Screen
      hasGradient
      title={text.title}
      subtitle={feature ? text.featurePitches[feature] : text.pitch}
      exit="close"
    >
      <BenefitsCard />
      <PurchasePanel />
    </Screen>
  );
}

export function BenefitsCard() {
  const { platform } = useRuntime().services.device;
  const { benefits } = text;
  return (
    <Card>
      <Column gap="xs">
        <ListRow compact icon={SyringeIcon} {...benefits.medications} />
        <ListRow compact icon={LayoutGridIcon} {...benefits.widgets} />
        {platform === 'ios' && <ListRow compact icon={WatchIcon} {...benefits.watch} />}
        <ListRow compact icon={PersonStandingIcon} {...benefits.sites} />
        <ListRow compact icon={SlidersHorizontalIcon} {...benefits.custom} />
        <ListRow compact icon={FileTextIcon} {...benefits.pdf} />
        <ListRow compact icon={TargetIcon} {...benefits.maintenance} />
        <ListRow compact icon={SparklesIcon} {...benefits.future} />
      </Column>
    </Card>
  );
}
