import { router } from 'expo-router';
import { GLASS_OF_WATER_ML } from '@/core/nutrition';
import { ListCard, SectionHeading } from '@/design/Card';
import {
  ActivityIcon,
  GlassWaterIcon,
  PlusIcon,
  SaladIcon,
  SlidersHorizontalIcon,
  SyringeIcon,
  WeightIcon,
} from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { createGlassOfWaterRequest } from '../nutrition/createGlassOfWaterRequest';
import { PlusBadge } from '../plus/PlusBadge';
import { ROUTE_ICONS } from '../shared/routeIcons';
import { useActions } from '../shared/useActions';

export function LogMenuScreen() {
  const { formatDose } = useFormatter();
  const { runCommand } = useActions();
  const today = useToday();
  const { nutritionEnabled } = useDiaryField('settings');
  const medications = useDiaryField('medications').filter(({ active }) => active);
  const metrics = useDiaryField('metrics');

  return (
    <Screen title={strings.shell.tabs.log}>
      <ListCard>
        {medications.length === 0 && (
          <ListRow
            icon={SyringeIcon}
            title={strings.medications.add}
            subtitle={strings.medications.addDetail}
            onPress={() => router.navigate('/medication/new')}
          />
        )}
        {medications.map(({ id, name, route, dose }) => (
          <ListRow
            key={id}
            icon={ROUTE_ICONS[route]}
            title={strings.terms.logShot[route]}
            subtitle={joinDetails(name, formatDose(dose))}
            onPress={() => router.navigate({ pathname: '/log/shot', params: { medicationId: id } })}
          />
        ))}
        <ListRow
          icon={WeightIcon}
          title={strings.weight.log}
          subtitle={strings.weight.logDetail}
          onPress={() => router.navigate('/log/weight')}
        />
        <ListRow
          icon={ActivityIcon}
          title={strings.sideEffects.log}
          subtitle={strings.sideEffects.logDetail}
          onPress={() => router.navigate('/log/side-effect')}
        />
      </ListCard>
      {nutritionEnabled && (
        <>
          <SectionHeading title={strings.nutrition.title} />
          <ListCard>
            <ListRow
              icon={SaladIcon}
              title={strings.nutrition.log}
              subtitle={strings.settings.nutritionDetail}
              onPress={() => router.navigate('/log/nutrition')}
            />
            <ListRow
              icon={GlassWaterIcon}
              title={strings.nutrition.glassOfWater}
              subtitle={strings.nutrition.glassDetail(GLASS_OF_WATER_ML)}
              trailing={null}
              onPress={() => runCommand(createGlassOfWaterRequest(today))}
            />
          </ListCard>
        </>
      )}
      <SectionHeading title={strings.metrics.title} />
      <ListCard>
        {metrics.map((metric) => (
          <ListRow
            key={metric.id}
            icon={SlidersHorizontalIcon}
            title={strings.metrics.log(metric.name)}
            subtitle={strings.metrics.describe(metric)}
            onPress={() =>
              router.navigate({ pathname: '/log/metric', params: { metricId: metric.id } })
            }
          />
        ))}
        <ListRow
          icon={PlusIcon}
          title={strings.metrics.add}
          trailing={<PlusBadge feature="customMetrics" />}
          onPress={() => router.navigate('/metrics/edit')}
        />
      </ListCard>
    </Screen>
  );
}
