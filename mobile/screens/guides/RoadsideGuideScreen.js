import { countBy } from 'es-toolkit';
import { Badge, Card, ListRow, Row, Screen } from '../../components/ui/index.js';
import { ROADSIDE_GUIDES } from '../../content/roadside/index.js';
import { useRoadsideDocuments } from '../../hooks/useRoadsideDocuments.js';
import { useSettings } from '../../hooks/useSettings.js';
import { GuideSources } from './GuideSources.js';
import { NumberedList } from './NumberedList.js';

function DocumentCountBadges() {
  const items = useRoadsideDocuments().filter(({ type }) => type.roadside === 'always');
  const { missing = 0, expired = 0 } = countBy(items, ({ status }) => status);
  return (
    <Row wrap>
      {expired > 0 && <Badge tone="danger" label={`${expired} expired`} />}
      {missing > 0 && <Badge tone="warning" label={`${missing} missing`} />}
      {expired + missing === 0 && <Badge tone="success" label="All in your vault" />}
    </Row>
  );
}

export function RoadsideGuideScreen({ navigation }) {
  const guide = ROADSIDE_GUIDES[useSettings().settings.region];
  return (
    <Screen>
      <Card title="If you are stopped">
        <NumberedList texts={guide.firstActions} />
      </Card>
      <Card>
        <ListRow
          icon="folder-outline"
          title="Documents to show"
          onPress={() => navigation.navigate('RoadsideDocuments')}
        >
          <DocumentCountBadges />
        </ListRow>
        {guide.articles.map(({ code, title, summary, icon }) => (
          <ListRow
            key={code}
            icon={icon}
            title={title}
            subtitle={summary}
            onPress={() => navigation.navigate('RoadsideArticle', { articleCode: code })}
          />
        ))}
      </Card>
      <GuideSources guide={guide} />
    </Screen>
  );
}
