import {
  formatBridgeLimit,
  formatDistanceAndDirection,
  formatPlaceText,
  formatReportAge,
  getBridgeRisk,
  joinDetails,
} from '@haulworthy/domain';
import { PlaceAddress } from '../../components/places/PlaceAddress.js';
import { AppText, Badge, Stack } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useSettings.js';
import {
  BRIDGE_RISK_BADGES,
  getKindLabel,
  getValueBadge,
  isReport,
  REPORT_KINDS,
} from './describeStop.js';
import { ReportVotes } from './ReportVotes.js';

const SITE_NAME_RADIUS_KM = 0.3;

function StopHeading({ title, item, position }) {
  const { distanceUnit } = useSettings().settings;
  return (
    <>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText variant="label">{formatDistanceAndDirection(position, item, distanceUnit)}</AppText>
    </>
  );
}

const describeBridge = ({ name, attributes }) =>
  joinDetails([
    name,
    attributes.onDeck && 'The limit is on the bridge itself',
    attributes.approximate && 'Position approximate',
  ]);

function BridgeDetails({ item, limit, description, position, vehicleHeightM }) {
  const { region } = useSettings().settings;
  const badge = BRIDGE_RISK_BADGES[getBridgeRisk(limit, vehicleHeightM)];
  const title = `${limit.kind === 'tunnel' ? 'Tunnel' : 'Low bridge'}: ${formatBridgeLimit(limit, region)}`;
  return (
    <Stack gap="xs">
      <StopHeading title={title} item={item} position={position} />
      {description ? (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      ) : null}
      <PlaceAddress place={item} />
      {badge && <Badge {...badge} />}
    </Stack>
  );
}

function SiteReportDetails({ report, nearby, now }) {
  const { region } = useSettings().settings;
  const [site] = nearby.placeFile.findNearest({
    categories: REPORT_KINDS[report.kind].categories,
    position: report,
    limit: 1,
    radiusKm: SITE_NAME_RADIUS_KM,
  });
  const kindLabel = getKindLabel(report.kind, region);
  const title = site?.name ? `${kindLabel}: ${formatPlaceText(site.name)}` : kindLabel;
  return (
    <Stack gap="xs">
      <StopHeading title={title} item={report} position={nearby.position} />
      <Badge {...getValueBadge(report, now)} />
    </Stack>
  );
}

function ReportDetails({ report, nearby, vehicleHeightM }) {
  const now = useNow();
  return (
    <Stack>
      {report.kind === 'low_bridge' ? (
        <BridgeDetails
          item={report}
          limit={report}
          description={`Driver report · ${formatReportAge(report.at, now)}`}
          position={nearby.position}
          vehicleHeightM={vehicleHeightM}
        />
      ) : (
        <SiteReportDetails report={report} nearby={nearby} now={now} />
      )}
      <ReportVotes key={report.id} report={report} />
    </Stack>
  );
}

/** `item` is a driver's report, or a low bridge from the place file. */
export function StopDetails({ item, nearby, vehicleHeightM }) {
  if (isReport(item)) {
    return <ReportDetails report={item} nearby={nearby} vehicleHeightM={vehicleHeightM} />;
  }
  return (
    <BridgeDetails
      item={item}
      limit={item.attributes}
      description={describeBridge(item)}
      position={nearby.position}
      vehicleHeightM={vehicleHeightM}
    />
  );
}
