import { getErrorMessage } from '@haulworthy/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../../styles/theme.js';
import { Banner } from './Banner.js';
import { EmptyState } from './EmptyState.js';

export function Spinner() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      aria-label="Loading"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** Shows that the react-query result `query` is loading or has failed, and nothing otherwise. */
export function QueryState({ query }) {
  if (query.isLoading) return <Spinner />;
  if (!query.isError) return null;
  const title = getErrorMessage(query.error);
  const icon = query.error.isNoSignal ? 'cloud-offline-outline' : 'alert-circle-outline';
  const refetch = () => query.refetch();
  if (query.data === undefined) {
    return <EmptyState icon={icon} title={title} actionLabel="Try again" onAction={refetch} />;
  }
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={title}
      message="What you see may be out of date."
      onPress={refetch}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xl } });
