import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  DetailRow,
  EmptyState,
  Row,
  Screen,
  Stack,
} from '../../components/ui/index.js';
import { ROADSIDE_GUIDES } from '../../content/roadside/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { GuideSources } from './GuideSources.js';

export function RoadsideArticleScreen({ route }) {
  const guide = ROADSIDE_GUIDES[useSettings().settings.region];
  const article = guide.articles.find(({ code }) => code === route.params.articleCode);
  // Another phone can change the region while the article is open.
  if (!article) {
    return (
      <Screen>
        <EmptyState icon="book-outline" title="This page is for another region" />
      </Screen>
    );
  }
  return (
    <Screen>
      <AppText variant="title" role="heading">
        {article.title}
      </AppText>
      {article.sections.map(({ heading, points = [], figures = [] }) => (
        <Card key={heading} title={heading}>
          {points.map((point) => (
            <Row key={point} style={styles.point}>
              <AppText color="muted" aria-hidden>
                •
              </AppText>
              <Stack fill>
                <AppText>{point}</AppText>
              </Stack>
            </Row>
          ))}
          {figures.map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
        </Card>
      ))}
      <GuideSources guide={guide} links={article.links} />
    </Screen>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
