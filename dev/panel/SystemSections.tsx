import { HOUR_MS } from '@/core/calendar';
import { roundDecimal } from '@/core/decimal';
import { Card } from '@/design/Card';
import { Chip, ChipGroup, ChipRow } from '@/design/Chips';
import { Text } from '@/design/Text';
import { SAMPLE_LOGS, type SampleName } from '../samples/sampleLogs';
import { HEALTH_BEHAVIORS, STORE_BEHAVIORS } from '../standins/phoneState';
import { PhoneToggle, useDevApp, usePhoneState, useSystemSettings } from './panelParts';

export function SystemSections() {
  const { loadSample } = useDevApp();
  const openedSettings = usePhoneState('openedSettings');
  return (
    <>
      <Card title="Sample logs (replace the current one)">
        <ChipRow role="group" label="Sample logs">
          {Object.entries(SAMPLE_LOGS).map(([name, { label }]) => (
            <Chip key={name} label={label} onPress={() => loadSample(name as SampleName)} />
          ))}
        </ChipRow>
      </Card>
      <Card title="Permissions and storage">
        <ChipRow role="group" label="Permissions and storage">
          <PhoneToggle name="deniesNotifications" label="Deny notifications" />
          <PhoneToggle name="deniesExactAlarms" label="Deny exact alarms" />
          <PhoneToggle name="failsWrites" label="Fail writes" />
          <PhoneToggle name="failsReads" label="Fail reads (after a reload)" />
        </ChipRow>
        {openedSettings && (
          <Text variant="caption">The app opened the system settings for {openedSettings}.</Text>
        )}
      </Card>
      <StoreSection />
      <HealthSection />
    </>
  );
}

function StoreSection() {
  const {
    phone,
    standIns: { billing },
  } = useDevApp();
  return (
    <Card title="App store">
      <ChipGroup
        label="Store behaviour"
        options={STORE_BEHAVIORS}
        getLabel={(behavior) => `Store: ${behavior}`}
        value={usePhoneState('storeBehavior')}
        onChange={(storeBehavior) => phone.setState({ storeBehavior })}
      />
      <ChipRow role="group" label="Subscription">
        <Chip label="Renew Plus" onPress={billing.renewSubscription} />
        <Chip label="Expire Plus" onPress={billing.expireSubscription} />
      </ChipRow>
    </Card>
  );
}

function HealthSection() {
  const {
    runtime,
    standIns: { clock, health },
  } = useDevApp();
  const changeSettings = useSystemSettings();
  const samples = usePhoneState('healthSamples');

  function addSample(
    daysAgo: number,
    kg = (runtime.store.getState().diary.weights.at(-1)?.kg ?? 85) - 0.3,
  ) {
    health.addSample({
      id: runtime.services.createId(),
      kg: roundDecimal(kg, 1),
      measuredAt: clock.getNow() - daysAgo * 24 * HOUR_MS,
    });
    void runtime.refreshInForeground();
  }

  return (
    <Card title="Health store">
      <ChipGroup
        label="Health access"
        options={HEALTH_BEHAVIORS}
        getLabel={(behavior) => `Health: ${behavior}`}
        value={usePhoneState('healthBehavior')}
        onChange={(healthBehavior) => changeSettings({ healthBehavior })}
      />
      <ChipRow role="group" label="Health samples">
        <Chip label="Add a sample" onPress={() => addSample(0)} />
        <Chip label="Add one dated 20 days ago" onPress={() => addSample(20)} />
        <Chip label="Add one of 5 kg" onPress={() => addSample(0, 5)} />
      </ChipRow>
      <Text variant="caption">
        Samples: {samples.length}. Written by the app: {samples.filter(({ isOwn }) => isOwn).length}
        .
      </Text>
    </Card>
  );
}
