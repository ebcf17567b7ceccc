import { addDays, countDaysBetween, formatCount, formatHoursCsv } from '@haulworthy/domain';
import { useState } from 'react';
import { DateBox } from '../../components/form/index.js';
import { DutyTotals } from '../../components/hours/DutyTotals.js';
import { Banner, Button, Card, Chips, QueryState, Screen } from '../../components/ui/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useDutyDays } from '../../hooks/useDutyDays.js';
import { useHoursSelector } from '../../hooks/useHours.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSharing } from '../../hooks/useSharing.js';
import { listHoursImageIds, renderHoursLog } from '../../templates/hoursLog.js';

const PAST_DAY_COUNTS = [7, 28, 56];
const MAX_DAY_COUNT = 731;

function findRangeError({ from, to }, today) {
  if (from > today) return 'The first day cannot be in the future.';
  if (from > to) return 'The first day cannot be after the last day.';
  const isTooLong = countDaysBetween(from, to < today ? to : today) >= MAX_DAY_COUNT;
  return isTooLong ? 'Share at most two years at a time.' : undefined;
}

export function ShareScreen({ route }) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  const { readImages, sharePdf, shareCsv } = useSharing();
  const today = useHoursSelector((hours) => hours.today.date);
  const presets = PAST_DAY_COUNTS.map((days) => ({
    value: addDays(today, -days),
    label: `${days} days`,
  }));
  const [from, setFrom] = useState(route.params?.from ?? presets[0].value);
  const [to, setTo] = useState(route.params?.to ?? today);
  const error = findRangeError({ from, to }, today);
  const { days, totals, query } = useDutyDays(error ? { from: today, to: today } : { from, to });
  const isReady = Boolean(days) && !error;
  const unsignedCount = isReady ? days.filter((day) => day.isUs && !day.isCertified).length : 0;
  const name = `Hours ${from} to ${to}`;

  async function shareAsPdf() {
    const images = await readImages(listHoursImageIds(days));
    await sharePdf(name, renderHoursLog({ days, settings, images }));
  }

  function selectPreset(date) {
    setFrom(date);
    setTo(today);
  }

  const footer = (
    <>
      <Button
        label="Share PDF"
        icon="document-text-outline"
        disabled={!isReady}
        onPress={shareAsPdf}
      />
      <Button
        label="Share CSV"
        icon="grid-outline"
        variant="secondary"
        disabled={!isReady}
        onPress={() => shareCsv(name, formatHoursCsv(days, clock.getNow()))}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Card title="Today and the last">
        <Chips
          label="Period"
          options={presets}
          value={to === today ? from : undefined}
          onChange={selectPreset}
        />
        <DateBox label="First day" value={from} onChange={setFrom} error={error} />
        <DateBox label="Last day" value={to} onChange={setTo} />
        {isReady && (
          <DutyTotals totals={totals} ruleSet={days.at(-1).ruleSet} period="in these days" />
        )}
      </Card>
      <QueryState query={query} />
      {unsignedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unsignedCount, 'day')} not signed`}
          message="Open a day in History to sign it."
        />
      )}
    </Screen>
  );
}
