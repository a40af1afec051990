import { requireRecord } from '@/core/commands/guards';
import { deleteShot } from '@/core/commands/shots';
import type { Shot } from '@/core/model';
import { Badge } from '@/design/Badge';
import { SkipForwardIcon } from '@/design/icons';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { createEntryView, type EntryView } from '../history/entryView';
import { ROUTE_ICONS } from '../shared/routeIcons';

export function useShotEntry(): (shot: Shot) => EntryView {
  const formatter = useFormatter();
  const today = useToday();
  const medications = useDiaryField('medications');

  return (shot) => {
    const { name, route } = requireRecord(medications, shot.medicationId);
    const common = {
      id: shot.id,
      editPath: '/log/shot',
      deleteCommand: deleteShot(shot.id),
      note: shot.note,
    };
    if (shot.status === 'skipped') {
      return createEntryView({
        ...common,
        noun: strings.shots.skipNoun,
        icon: SkipForwardIcon,
        tone: 'notice',
        title: formatter.formatDay(shot.countsFor ?? shot.takenOn, today),
        subtitle: name,
        trailing: <Badge tone="notice" label={strings.shots.skipped} />,
      });
    }
    return createEntryView({
      ...common,
      noun: strings.terms.shotNoun[route],
      icon: ROUTE_ICONS[route],
      title: formatter.formatRelativeDateTime(shot.takenAt, today),
      subtitle: joinDetails(
        name,
        shot.site && strings.terms.sites[shot.site],
        shot.countsFor === null && strings.shots.extraTag,
      ),
      value: formatter.formatDose(shot.dose),
    });
  };
}
