/** At a desk the camera is only a file dialog, and typing is quicker. */
export const hasCamera = (): boolean => window.matchMedia('(pointer: coarse)').matches;

export async function jpegForm(field: string, uri: string): Promise<FormData> {
  const form = new FormData();
  form.append(field, await (await fetch(uri)).blob(), `${field}.jpg`);
  URL.revokeObjectURL(uri);
  return form;
}
