import { calculateLoadProfit, calculateProfitAfterRunningCosts } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { MoneyRow, ProfitFigure } from '../../components/figures.js';
import { AppText, Card } from '../../components/ui/index.js';
import { useCostProfile } from '../../hooks/useCostProfile.js';
import { CostLegend } from './CostBar.js';
import { PER_DISTANCE_LABELS } from './unitLabels.js';

function BreakdownCards({ load }) {
  const result = calculateLoadProfit(load);
  const unit = PER_DISTANCE_LABELS[load.distanceUnit];
  const figures = [
    [`Profit per loaded ${unit}`, result.profitPerLoadedDist],
    [`Profit per total ${unit}`, result.profitPerTotalDist],
    ['Break-even rate', result.breakEvenRate],
    [`Break-even per loaded ${unit}`, result.breakEvenPerLoadedDist],
  ];
  return (
    <>
      <Card title="Where the money goes">
        <CostLegend load={load} result={result} />
      </Card>
      <Card>
        {figures.map(([label, amount]) => (
          <MoneyRow key={label} label={label} amount={amount} currency={load.currency} />
        ))}
      </Card>
    </>
  );
}

function RunningCosts({ load }) {
  const { costProfile } = useCostProfile();
  if (!costProfile) {
    return (
      <AppText color="muted">
        Add fixed costs, maintenance and fees to see what a load really leaves.
      </AppText>
    );
  }
  const result = load && calculateProfitAfterRunningCosts(load, costProfile);
  if (!result) {
    return (
      <AppText color="muted">
        Yours are saved, and apply to loads in {costProfile.currency}.
      </AppText>
    );
  }
  const { currency } = load;
  return (
    <>
      {result.profit ? (
        <ProfitFigure
          label="Profit after running costs"
          profit={result.profit}
          currency={currency}
        />
      ) : null}
      <MoneyRow label="This load’s share" amount={result.runningCost} currency={currency} />
      <MoneyRow label="Rate that covers it all" amount={result.breakEvenRate} currency={currency} />
    </>
  );
}

/** The figures below the inputs. `load` is undefined while the form is incomplete. */
export function LoadResults({ load }) {
  const navigation = useNavigation();
  return (
    <>
      {load && <BreakdownCards load={load} />}
      <Card title="Running costs" onPress={() => navigation.navigate('CostProfile')}>
        <RunningCosts load={load} />
      </Card>
    </>
  );
}
