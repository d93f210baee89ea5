import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Button } from '../src/components/common/Button';
import { Card } from '../src/components/common/Card';
import { ChipGroup } from '../src/components/forms/ChipGroup';
import { ChoiceRow } from '../src/components/forms/ChoiceRow';
import { Field } from '../src/components/forms/Field';
import { buildOptions, type SelectorProps } from '../src/components/forms/Option';
import { ENTITLEMENT_STATUSES, type EntitlementStatus } from '../src/services/billing/BillingService';
import { CONTENT_WIDTH, SPACING } from '../src/styles/theme';
import { createThemedStyles } from '../src/styles/useTheme';
import { BILLING_CALLS, type FakeBillingOptions, PURCHASE_RESULTS } from './billing/FakeBilling';
import type { DevServices } from './DevServices';

const CLOCK_OFFSETS_HOURS = [0, 23, 25, 31 * 24, 366 * 24];
const EXPIRIES_HOURS = [30 * 24, 1, null];
const DELAYS_MS = [0, 2000, 20_000];

function Setting<Value>({
  values,
  ...selectorProps
}: Omit<SelectorProps<Value>, 'options'> & { values: readonly Value[] }) {
  return (
    <Field label={selectorProps.label}>
      <ChipGroup {...selectorProps} options={buildOptions(values, String)} />
    </Field>
  );
}

export function DevControls({
  services: { billing, clock },
  onClose,
}: {
  services: DevServices;
  onClose: () => void;
}) {
  const styles = useStyles();
  const [offsetHours, setOffsetHours] = useState(clock.offsetHours);
  const [options, setOptions] = useState(billing.options);
  const [expiresInHours, setExpiresInHours] = useState(EXPIRIES_HOURS[0]);
  const [status, setStatus] = useState<EntitlementStatus>();

  function changeOffset(hours: number) {
    clock.setOffsetHours(hours);
    setOffsetHours(hours);
  }

  function changePurchase(nextStatus: EntitlementStatus | undefined, nextExpiry: number | null) {
    setStatus(nextStatus);
    setExpiresInHours(nextExpiry);
    if (nextStatus) void billing.setStatus(nextStatus, nextExpiry);
  }

  function changeOptions(changes: Partial<FakeBillingOptions>) {
    billing.setOptions(changes);
    setOptions(billing.options);
  }

  function toggleFailure(call: string) {
    const otherCalls = options.failingCalls.filter((failingCall) => failingCall !== call);
    changeOptions({ failingCalls: options.failingCalls.includes(call) ? otherCalls : [...otherCalls, call] });
  }

  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={onClose}>
      <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
        <Button label="Close dev controls" onPress={onClose} />
        <Card title="Clock">
          <Setting
            label="Offset in hours"
            values={CLOCK_OFFSETS_HOURS}
            value={offsetHours}
            onChange={changeOffset}
          />
        </Card>
        <Card
          title="Store"
          subtitle="The app reads the status when the Paywall opens or it returns to the foreground."
        >
          <Setting
            label="Set status"
            values={ENTITLEMENT_STATUSES}
            value={status}
            onChange={(next) => changePurchase(next, expiresInHours)}
          />
          <Setting
            label="Expires in hours"
            values={EXPIRIES_HOURS}
            value={expiresInHours}
            onChange={(next) => changePurchase(status, next)}
          />
          <Setting
            label="Purchase result"
            values={PURCHASE_RESULTS}
            value={options.purchaseResult}
            onChange={(purchaseResult) => changeOptions({ purchaseResult })}
          />
          <Setting
            label="Delay in ms"
            values={DELAYS_MS}
            value={options.delayMs}
            onChange={(delayMs) => changeOptions({ delayMs })}
          />
        </Card>
        <Card title="Failing calls" style={styles.checkboxes}>
          {BILLING_CALLS.map((call) => (
            <ChoiceRow
              key={call}
              role="checkbox"
              title={call}
              isChecked={options.failingCalls.includes(call)}
              onPress={() => toggleFailure(call)}
            />
          ))}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { backgroundColor: colors.background },
  content: { ...CONTENT_WIDTH, gap: SPACING.medium, paddingHorizontal: SPACING.large, paddingVertical: 48 },
  checkboxes: { gap: 0 },
}));
