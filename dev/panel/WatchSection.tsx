import { selectDisplay } from '@/core/snapshot';
import { Chip, ChipRow } from '@/design/Chips';
import { Row } from '@/design/layout';
import { useNow } from '@/diary/hooks';
import { LockScreenWidgets } from '@/features/widgets/LockScreenWidgets';
import { useDevApp, usePhoneState } from './panelParts';
import { WatchLikeness } from './WatchLikeness';
import { Specimen } from './WidgetsSection';

export function WatchSection() {
  const { watch } = useDevApp().standIns;
  const isInRange = usePhoneState('isWatchInRange');
  const snapshot = usePhoneState('watchSnapshot');
  const display = selectDisplay(snapshot, useNow());
  return (
    <>
      <ChipRow role="group" label="Watch link">
        <Chip
          role="checkbox"
          label="Out of range"
          isSelected={!isInRange}
          onPress={() => watch.setInRange(!isInRange)}
        />
      </ChipRow>
      <Row wrap gap="lg" align="flex-start">
        <Specimen label="Watch app (likeness)" width={230}>
          <WatchLikeness snapshot={snapshot} display={display} />
        </Specimen>
        <Specimen label="Complications (likeness)" width={250}>
          <LockScreenWidgets display={display} showsNames={snapshot?.showsNames ?? false} />
        </Specimen>
      </Row>
    </>
  );
}
