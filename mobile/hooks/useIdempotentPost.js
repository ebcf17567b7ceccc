import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Returns a function that calls `postBody` with its fields and a new `id`, and resolves to that id.
 * After a failure, equal fields get the same `id`, so a lost response causes no duplicate.
 */
export function useIdempotentPost(postBody) {
  const unconfirmedRef = useRef();
  return async (fields) => {
    if (!isEqual(fields, unconfirmedRef.current?.fields)) {
      unconfirmedRef.current = { id: createUuid(), fields };
    }
    const { id } = unconfirmedRef.current;
    await postBody({ id, ...fields });
    unconfirmedRef.current = undefined;
    return id;
  };
}
