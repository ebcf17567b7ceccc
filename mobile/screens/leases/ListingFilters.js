import {
  CURRENCY_SYMBOLS,
  formatListingPrice,
  joinDetails,
  LISTING_KIND_LABELS,
  listingFilterSchema,
  toOptions,
} from '@haulworthy/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CheckField,
  FormDialog,
  NumberField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Card, Chips, ListRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { SPACING } from '../../styles/theme.js';

const formSchema = listingFilterSchema.pick(['search', 'maxPricePerWeek', 'verifiedOnly']);

function describeFilter({ search, maxPricePerWeek, verifiedOnly }, currency) {
  const parts = [
    search && `“${search}”`,
    maxPricePerWeek && `Up to ${formatListingPrice(maxPricePerWeek, currency)}`,
    verifiedOnly && 'Verified only',
  ];
  return joinDetails(parts);
}

function FilterDialog({ filter, currency, onSubmit, onClose }) {
  const form = useSchemaForm(formSchema, {
    search: filter.search ?? '',
    maxPricePerWeek: filter.maxPricePerWeek ?? '',
    verifiedOnly: filter.verifiedOnly ?? false,
  });
  return (
    <FormDialog
      form={form}
      title="Search and filter"
      submitLabel="Show listings"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField name="search" label="Make, model or town" autoCorrect={false} />
      <NumberField
        name="maxPricePerWeek"
        label="Highest price"
        unit={`${CURRENCY_SYMBOLS[currency]} a week`}
        hint="Leaves out prices in other currencies."
      />
      <CheckField name="verifiedOnly" label="Verified only" />
    </FormDialog>
  );
}

export function ListingFilters({ filter, onChange }) {
  const { region, currency } = useSettings().settings;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const mergeFilter = (fields) => onChange({ ...filter, ...fields });
  return (
    <>
      <Card style={styles.searchCard}>
        <ListRow
          icon="search-outline"
          title="Search and filter"
          subtitle={describeFilter(filter, currency)}
          onPress={() => setIsDialogOpen(true)}
        />
      </Card>
      <Chips
        scrolls
        label="Type"
        options={[{ value: undefined, label: 'All' }, ...toOptions(LISTING_KIND_LABELS[region])]}
        value={filter.kind}
        onChange={(kind) => mergeFilter({ kind })}
      />
      {isDialogOpen && (
        <FilterDialog
          filter={filter}
          currency={currency}
          onSubmit={mergeFilter}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ searchCard: { paddingVertical: SPACING.xs } });
