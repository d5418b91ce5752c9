import * as routes from '@carwash/core/api/catalogue';
import { api, readAll, write } from '@/store/api';

export const {
  useServicesQuery,
  useAddServiceMutation,
  useEditServiceMutation,
  useRemoveServiceMutation,
  useProductsQuery,
  useAddProductMutation,
  useEditProductMutation,
  useRemoveProductMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    services: readAll(build, routes.listServices, ['Service']),
    addService: write(build, routes.addService, ['Service', 'Home']),
    editService: write(build, routes.editService, ['Service', 'Product', 'Home']),
    removeService: write(build, routes.removeService, ['Service', 'Product', 'Home']),
    products: readAll(build, routes.listProducts, ['Product']),
    addProduct: write(build, routes.addProduct, ['Product', 'Home']),
    editProduct: write(build, routes.editProduct, ['Product', 'Home']),
    removeProduct: write(build, routes.removeProduct, ['Product', 'Home']),
  }),
});
