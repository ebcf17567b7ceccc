import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, ListRow, NumberBadge, Stack } from '../../components/ui/index.js';
import { MIN_TARGET_SIZE } from '../../styles/theme.js';

export function SetupSteps({ steps }) {
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      {steps.map(({ title, route, params, isDone }, index) => (
        <ListRow
          key={route}
          title={title}
          leading={<NumberBadge number={index + 1} tone={isDone ? 'success' : 'primary'} />}
          trailing={
            isDone && (
              <Stack style={styles.done}>
                <Badge tone="success" label="Done" />
              </Stack>
            )
          }
          onPress={isDone ? undefined : () => navigation.navigate(route, params)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  done: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
