import { useLocalSearchParams } from 'expo-router';
import { findCatalogProduct } from '@/core/catalog';
import { getMedicationShots } from '@/core/shots';
import { Badge } from '@/design/Badge';
import { Card } from '@/design/Card';
import { Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { useDiaryField, useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PendingReminders } from '../reminders/PendingReminders';
import { RedirectHome } from '../shared/RedirectHome';
import { ROUTE_ICONS } from '../shared/routeIcons';
import { DoseTotals } from '../shots/DoseTotals';
import { DoseHistoryCard } from './DoseHistoryCard';
import { MedicationActions } from './MedicationActions';
import { MedicationBadges } from './MedicationBadges';
import { ReadOnlyBanner } from './ReadOnlyBanner';

export function MedicationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const shots = getMedicationShots(useDiaryField('shots'), id);
  const medication = useDiaryField('medications').find((candidate) => candidate.id === id);
  if (!medication) return <RedirectHome />;

  const productDetail = strings.medications.productDetail(
    findCatalogProduct(medication.catalogId)?.ingredient,
    medication.route,
  );
  return (
    <Screen title={medication.name} exit="back">
      <Card>
        <ListRow
          compact
          icon={ROUTE_ICONS[medication.route]}
          title={formatter.formatSchedule(medication)}
          subtitle={productDetail}
        />
        <Row wrap>
          <MedicationBadges medication={medication} />
          {!medication.active && <Badge tone="notice" label={strings.medications.archived} />}
        </Row>
        {medication.active && <PendingReminders medication={medication} />}
        <ReadOnlyBanner medication={medication} />
      </Card>
      <Card>
        <DoseTotals medication={medication} shots={shots} label={strings.totals.periods.all} />
      </Card>
      <DoseHistoryCard medication={medication} shots={shots} />
      <MedicationActions medication={medication} shotCount={shots.length} />
    </Screen>
  );
}
