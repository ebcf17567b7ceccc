import { queryRow } from '../database/queries.js';

/** A file with unchanged content keeps its `built_at`, so phones do not download it again. */
export const upsertPlaceFile = (database, { region, formatVersion, placeCount, gzipContent }) =>
  database.query(
    `insert into place_files (region, format_version, built_at, place_count, gzip_content)
     values ($1, $2, clock_timestamp(), $3, $4)
     on conflict (region) do update
       set (format_version, built_at, place_count, gzip_content) = ($2, excluded.built_at, $3, $4)
       where place_files.gzip_content <> $4`,
    [region, formatVersion, placeCount, gzipContent],
  );

export const findPlaceFileSummary = (database, region) =>
  queryRow(
    database,
    'select format_version, built_at, place_count from place_files where region = $1',
    [region],
  );

export async function readPlaceFileGzip(database, region) {
  const query = 'select gzip_content from place_files where region = $1';
  return (await queryRow(database, query, [region])).gzipContent;
}
