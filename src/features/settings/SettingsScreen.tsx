import { router } from 'expo-router';
import { toLocalDate } from '@/core/calendar';
import { Footnote, ListCard, SectionHeading } from '@/design/Card';
import {
  BellIcon,
  DownloadIcon,
  InfoIcon,
  LayoutGridIcon,
  RulerIcon,
  ScrollTextIcon,
  ShareIcon,
  ShieldIcon,
  SlidersHorizontalIcon,
  TrashIcon,
  WatchIcon,
} from '@/design/icons';
import { ListRow, type ListRowContent } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { useDiaryField, useFormatter, useRuntime, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { DisclaimerCard } from '../legal/DisclaimerCard';
import { PlusStatusCard } from '../plus/PlusStatusCard';
import { HealthBanner } from '../weight/HealthBanner';
import { HealthSyncRow, MaintenanceRow, NutritionRow } from './settingRows';

const text = strings.settings;

function LinkRow({ href, ...content }: ListRowContent & { href: string }) {
  return <ListRow {...content} onPress={() => router.navigate(href)} />;
}

export function SettingsScreen() {
  const { platform, appVersion } = useRuntime().services.device;
  const { heightCm, unitSystem } = useDiaryField('settings');
  const { lastExportedAt } = useDiaryField('device');
  const formatter = useFormatter();
  const today = useToday();
  const unitsDetail = joinDetails(
    text.unitSystems[unitSystem],
    heightCm !== null && formatter.formatHeight(heightCm, unitSystem),
  );
  const exportDetail =
    lastExportedAt === null
      ? text.neverExported
      : text.lastExported(formatter.formatDate(toLocalDate(lastExportedAt), today));

  return (
    <Screen title={strings.shell.tabs.settings}>
      <PlusStatusCard />
      <SectionHeading title={text.logSection} />
      <ListCard>
        <LinkRow
          href="/settings/units"
          icon={RulerIcon}
          title={text.unitsAndHeight}
          subtitle={unitsDetail}
        />
        <LinkRow href="/settings/reminders" icon={BellIcon} title={text.reminders} />
        <HealthSyncRow />
        <NutritionRow />
      </ListCard>
      <HealthBanner />
      <SectionHeading title={text.plusSection} />
      <ListCard>
        <LinkRow href="/settings/widgets" icon={LayoutGridIcon} title={strings.widgets.title} />
        {platform === 'ios' && (
          <LinkRow href="/settings/watch" icon={WatchIcon} title={strings.watch.title} />
        )}
        <LinkRow href="/metrics" icon={SlidersHorizontalIcon} title={strings.metrics.title} />
        <MaintenanceRow />
      </ListCard>
      <SectionHeading title={text.dataSection} />
      <ListCard>
        <LinkRow
          href="/settings/export"
          icon={ShareIcon}
          title={text.export}
          subtitle={exportDetail}
        />
        <LinkRow href="/settings/import" icon={DownloadIcon} title={text.import} />
        <LinkRow href="/settings/delete" icon={TrashIcon} tone="notice" title={text.deleteAll} />
      </ListCard>
      <Footnote>{text.backupNote}</Footnote>
      <SectionHeading title={text.aboutSection} />
      <ListCard>
        <LinkRow href="/privacy" icon={ShieldIcon} title={strings.legal.privacy.title} />
        <LinkRow href="/terms" icon={ScrollTextIcon} title={strings.legal.terms.title} />
        <ListRow icon={InfoIcon} title={text.version(appVersion)} />
      </ListCard>
      <DisclaimerCard />
    </Screen>
  );
}
