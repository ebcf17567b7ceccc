import { formatCount, formatNumber } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, BadgeList, Banner, Card, Stack } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

function listTotalBadges(totals) {
  const { driverCount, urgentCount, compliantCount } = totals;
  return [
    { tone: 'danger', count: urgentCount, text: 'urgent' },
    { tone: 'warning', count: driverCount - urgentCount - compliantCount, text: 'to check' },
    { tone: 'success', count: compliantCount, text: 'compliant' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ tone, count, text }) => ({ tone, label: `${formatNumber(count)} ${text}` }));
}

function DefectsBanner({ totals: { offRoadCount, openDefectCount } }) {
  const navigation = useNavigation();
  if (openDefectCount === 0) return null;
  const defectsText = formatCount(openDefectCount, 'open defect');
  const texts =
    offRoadCount > 0
      ? { title: `${formatCount(offRoadCount, 'vehicle')} off the road`, message: defectsText }
      : { title: defectsText };
  return (
    <Banner
      tone={offRoadCount > 0 ? 'danger' : 'warning'}
      onPress={() => navigation.navigate('FleetDefects')}
      {...texts}
    />
  );
}

export function FleetTotals({ totals }) {
  const { terms } = useSettings();
  const infringementsText = formatCount(totals.infringementCount, terms.infringement);
  const details = [
    `${formatNumber(totals.drivingCount)} driving`,
    formatCount(totals.vehicleCount, 'vehicle'),
    formatCount(totals.overdueCount, 'overdue deadline'),
  ];
  return (
    <>
      {totals.driverCount > 0 && (
        <Card>
          <Stack gap="sm">
            <AppText variant="title">{formatCount(totals.driverCount, 'driver')}</AppText>
            <BadgeList badges={listTotalBadges(totals)} gap="xs" />
            <AppText variant="caption" color="muted">
              {`${details.join(' · ')}\n${infringementsText} in 28 days`}
            </AppText>
          </Stack>
        </Card>
      )}
      <DefectsBanner totals={totals} />
    </>
  );
}
