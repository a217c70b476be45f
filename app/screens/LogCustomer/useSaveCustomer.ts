import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { getApiError, type ApiError } from '@/api/errors';
import { useCreateUpMutation, type UpCreate, type UpRead } from '@/api/generated';

export type CustomerInput = Omit<UpCreate, 'id'>;

/** The statuses that prove that the server holds no up for the request. */
const REFUSAL_STATUSES: readonly (number | null)[] = [403, 404, 409, 422];

/**
 * An id belongs to one request body. After a failure that leaves the result unknown, that body is kept as
 * `unconfirmedRequest` and only `retrySave` sends it again, so a retry cannot duplicate a customer and the next
 * customer cannot inherit the id.
 */
export function useSaveCustomer(onSaved: (up: UpRead) => void) {
  const [createUp, { isLoading }] = useCreateUpMutation();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<UpCreate | null>(null);
  const [error, setError] = useState<ApiError | null>(null);

  const sendRequest = async (upCreate: UpCreate): Promise<void> => {
    const result = await createUp({ upCreate });
    if (result.data) {
      onSaved(result.data);
      return;
    }
    const apiError = getApiError(result.error);
    setError(apiError);
    setUnconfirmedRequest(REFUSAL_STATUSES.includes(apiError.status) ? null : upCreate);
  };

  return {
    isSaving: isLoading,
    error,
    unconfirmedRequest,
    saveCustomer: (input: CustomerInput) => sendRequest({ ...input, id: generateUuid() }),
    retrySave: async () => unconfirmedRequest && sendRequest(unconfirmedRequest),
  };
}
