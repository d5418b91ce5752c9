import { recognisePlate } from '@carwash/core/api/plates';
import { api, write } from '@/store/api';

export const { useRecognisePlateMutation } = api.injectEndpoints({
  endpoints: (build) => ({ recognisePlate: write(build, recognisePlate, []) }),
});
