import * as routes from '@carwash/core/api/printers';
import { api, readAll, write } from '@/store/api';

export const {
  usePrintersQuery,
  useAddPrinterMutation,
  useEditPrinterMutation,
  useRemovePrinterMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    printers: readAll(build, routes.listPrinters, ['Printer']),
    addPrinter: write(build, routes.addPrinter, ['Printer']),
    editPrinter: write(build, routes.editPrinter, ['Printer']),
    removePrinter: write(build, routes.removePrinter, ['Printer']),
  }),
});
