import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row } from '../../components/ui/index.js';

// These sentences describe the views of server/migrations/0015_fleets.sql.
const SECTIONS = [
  {
    title: 'The owner sees',
    icon: 'eye-outline',
    terms: [
      'Your name, email, current fleet vehicle and when your phone last synced.',
      'Inspections, defects and repairs you sign as a member, with photos and positions.',
      'Your hours as a member, with towns, notes and infringements, and the earlier totals that the rules need.',
      'Jobs you create as a member, with their rates, costs and detention claims.',
      'The due dates of your licences, driver cards and medicals.',
    ],
  },
  {
    title: 'Other drivers see',
    icon: 'people-outline',
    terms: ['Defects, repairs and reviews you sign for the fleet’s vehicles.'],
  },
  {
    title: 'Never shared',
    icon: 'eye-off-outline',
    terms: ['Earlier jobs, reports and positions.', 'Jobs you mark private, and your vault.'],
  },
  {
    title: 'If you leave',
    icon: 'exit-outline',
    terms: [
      'The owner sees nothing newer. Your hours and jobs up to then stay with the fleet.',
      'Your inspections stay for the legal retention period, even if you delete them.',
    ],
  },
];

export function SharingTerms() {
  return SECTIONS.map(({ title, icon, terms }) => (
    <Card key={title} title={title}>
      {terms.map((term) => (
        <Row key={term} gap="md" style={styles.row}>
          <Icon name={icon} size={22} color="muted" />
          <AppText style={styles.term}>{term}</AppText>
        </Row>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, term: { flex: 1 } });
