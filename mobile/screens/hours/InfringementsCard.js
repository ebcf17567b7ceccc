import { useNavigation } from '@react-navigation/native';
import { InfringementRow } from '../../components/hours/InfringementRow.js';
import { Card } from '../../components/ui/index.js';

export function InfringementsCard({ infringements, format, children }) {
  const navigation = useNavigation();
  return (
    <Card title={format.region === 'US' ? 'Violations' : 'Infringements'}>
      {infringements.map((infringement) => (
        <InfringementRow
          key={infringement.id}
          infringement={infringement}
          format={format}
          onPress={() =>
            navigation.navigate('Infringement', { id: infringement.id, date: infringement.date })
          }
        />
      ))}
      {children}
    </Card>
  );
}
