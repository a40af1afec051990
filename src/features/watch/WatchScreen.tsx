import { Footnote, ListCard } from '@/design/Card';
import { BellIcon, ClockIcon, SyringeIcon, WatchIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { strings } from '@/i18n/strings';
import { PlusGate } from '../plus/PlusGate';
import { RejectedWatchActions } from './RejectedWatchActions';

const text = strings.watch;

export function WatchScreen() {
  return (
    <PlusGate feature="watch">
      <Screen title={text.title} exit="back">
        <RejectedWatchActions />
        <ListCard>
          <ListRow icon={WatchIcon} {...text.install} />
          <ListRow icon={SyringeIcon} {...text.log} />
          <ListRow icon={ClockIcon} {...text.complication} />
          <ListRow icon={BellIcon} {...text.reminders} />
        </ListCard>
        <Footnote>{text.rangeNote}</Footnote>
      </Screen>
    </PlusGate>
  );
}
