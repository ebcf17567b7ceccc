import { defineText } from '@haulworthy/domain';
import { number, object } from 'yup';
import { parseInput } from './input.js';

const pageQuerySchema = object({
  cursor: number().integer().positive().max(Number.MAX_SAFE_INTEGER),
});

const searchQuerySchema = pageQuerySchema.shape({ search: defineText('Search') });

/** Returns the `cursor` query parameter for `queryPage`, or throws a 422. */
export const parsePageCursor = (request) => parseInput(pageQuerySchema, request.query).cursor;

/** Returns the `search` and `cursor` query parameters, or throws a 422. */
export const parseSearchQuery = (request) => parseInput(searchQuerySchema, request.query);
