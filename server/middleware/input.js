import { isUuid } from '@haulworthy/domain';
import { isPlainObject, pick } from 'es-toolkit';
import express from 'express';
import { ValidationError } from 'yup';
import { createFieldError, HttpError } from '../httpError.js';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const MAX_BODY_DEPTH = 12;

function exceedsDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function checkBody(request, _response, next) {
  request.body ??= {};
  if (!isPlainObject(request.body)) throw new HttpError(400, 'The body must be a JSON object.');
  if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
    throw new HttpError(400, `The body is nested deeper than ${MAX_BODY_DEPTH} levels.`);
  }
  next();
}

export const parseJsonBody = [express.json({ limit: MAX_BODY_BYTES }), checkBody];

/** Some of yup's casts, such as `lowercase`, throw TypeError for a value of the wrong type. */
function checkCastable(schema, input) {
  for (const [name, value] of Object.entries(input)) {
    const field = schema.fields[name];
    try {
      field.cast(value, { assert: false, parent: input });
    } catch {
      throw createFieldError(name, `${field.spec.label ?? name} must be of type ${field.type}.`);
    }
  }
}

/** Returns `input` (a body or a query) cast by the object `schema`, or throws a 422. */
export function parseInput(schema, input) {
  const knownInput = pick(input, Object.keys(schema.fields));
  try {
    return schema.validateSync(knownInput, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      checkCastable(schema, knownInput);
      throw new HttpError(422, 'A field has the wrong type.', { fieldErrors: {} });
    }
    const fieldErrors = Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
    throw new HttpError(422, error.errors[0], { fieldErrors });
  }
}

/** Returns the path parameter `name`, which must be a UUID. */
export function parseIdParameter(request, name = 'id') {
  const id = request.params[name];
  if (!isUuid(id)) throw createFieldError(name, `${name} must be a lower-case UUID.`);
  return id;
}
