import {
  addVehicle,
  editCustomer,
  editVehicle,
  findVehicle,
  getCustomer,
  listCustomers,
  removeVehicle,
} from '@carwash/core/api/customers';
import { api, read, readPages, write } from '@/store/api';

export const {
  useCustomerQuery,
  useCustomersInfiniteQuery,
  useLazyPlateLookupQuery,
  useLazyCustomerMatchesQuery,
  useEditCustomerMutation,
  useAddVehicleMutation,
  useEditVehicleMutation,
  useRemoveVehicleMutation,
  usePrefetch,
} = api.injectEndpoints({
  endpoints: (build) => ({
    customer: read(build, getCustomer, ['Customer']),
    customers: readPages(build, listCustomers, ['Customer']),
    customerMatches: read(build, listCustomers, []),
    plateLookup: read(build, findVehicle, []),
    editCustomer: write(build, editCustomer, ['Customer']),
    addVehicle: write(build, addVehicle, ['Customer', 'Home']),
    editVehicle: write(build, editVehicle, ['Customer', 'Home']),
    removeVehicle: write(build, removeVehicle, ['Customer']),
  }),
});
