import {
  CURRENCY_SYMBOLS,
  LISTING_KIND_LABELS,
  listingSchema,
  listPhotoFileIds,
  MAX_LISTING_PHOTO_COUNT,
  toOptions,
} from '@haulworthy/domain';
import { pick } from 'es-toolkit';
import { array } from 'yup';
import {
  ChoiceField,
  FormScreen,
  NumberField,
  PhotosField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Banner, Card, QueryScreen } from '../../components/ui/index.js';
import { useListing, useListingActions } from '../../hooks/useListings.js';
import { useSettings } from '../../hooks/useSettings.js';

const formSchema = listingSchema
  .omit(['photoIds'])
  .shape({ photos: array().label('Photos').max(MAX_LISTING_PHOTO_COUNT) });

function ListingForm({ listing, onDone }) {
  const { saveListing } = useListingActions(listing.id);
  const form = useSchemaForm(formSchema, {
    ...pick(listing, Object.keys(formSchema.fields)),
    description: listing.description ?? '',
    photos: listing.photoIds.map((fileId) => ({ fileId })),
  });
  const submitListing = ({ photos, ...fields }) =>
    saveListing({ ...fields, photoIds: listPhotoFileIds(photos) });

  return (
    <FormScreen
      form={form}
      submitLabel="Send for approval"
      onSubmit={submitListing}
      onDone={onDone}
    >
      {listing.state === 'live' && (
        <Banner tone="warning" message="A changed listing is hidden until we check it again." />
      )}
      <Card>
        <ChoiceField
          name="kind"
          label="Type"
          options={toOptions(LISTING_KIND_LABELS[listing.region])}
        />
        <TextField name="title" label="Title" hint="Year, make and model" />
        <NumberField
          name="pricePerWeek"
          label="Price"
          unit={`${CURRENCY_SYMBOLS[listing.currency]} a week`}
        />
        <TextField name="town" label="Town" autoCapitalize="words" />
        <TextField
          name="description"
          label="Description (optional)"
          hint="Mileage, shortest term, deposit and what is included"
          multiline
        />
      </Card>
      <Card>
        <PhotosField
          name="photos"
          label="Photos"
          hint={`Up to ${MAX_LISTING_PHOTO_COUNT}. The first is the cover.`}
          stampsPosition={false}
        />
      </Card>
      <Card>
        <TextField
          name="ownerName"
          label="Your name or company"
          hint="Shown on the listing. Your email stays hidden."
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  );
}

export function NewListingScreen({ navigation }) {
  const { region, currency, company, name } = useSettings().settings;
  const emptyListing = {
    region,
    currency,
    ownerName: company ?? name ?? '',
    kind: null,
    title: '',
    pricePerWeek: '',
    town: '',
    photoIds: [],
  };
  return (
    <ListingForm
      listing={emptyListing}
      onDone={({ id }) => navigation.replace('Listing', { listingId: id })}
    />
  );
}

export function EditListingScreen({ route }) {
  const query = useListing(route.params.listingId);
  if (query.data) return <ListingForm listing={query.data} />;
  return <QueryScreen query={query} />;
}
