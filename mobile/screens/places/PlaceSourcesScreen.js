import { uniqBy } from 'es-toolkit';
import { AppText, Card, ListRow, QueryState, Screen } from '../../components/ui/index.js';
import { useLinks } from '../../hooks/useLinks.js';
import { usePlaceFile } from '../../hooks/usePlaceFile.js';

const getCredit = ({ attribution, name }) => attribution ?? name;

export function PlaceSourcesScreen() {
  const query = usePlaceFile();
  const { openUrl } = useLinks();
  const sources = uniqBy(query.data?.sources ?? [], getCredit);
  return (
    <Screen>
      <AppText color="muted">
        Places come from open data, which has gaps and can be out of date. Call ahead when it
        matters.
      </AppText>
      <QueryState query={query} />
      {sources.map((source) => (
        <Card key={source.name}>
          <ListRow
            title={source.licence ?? 'Other data'}
            subtitle={getCredit(source)}
            onPress={source.licenceUrl ? () => openUrl(source.licenceUrl) : undefined}
          />
        </Card>
      ))}
    </Screen>
  );
}
