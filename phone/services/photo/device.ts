/** Whether opening the camera unasked is a help. */
export const hasCamera = (): boolean => true;

/** A form whose one field is the JPEG at `uri`. */
export async function jpegForm(field: string, uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams a part of this shape from its file.
  form.append(field, { uri, name: `${field}.jpg`, type: 'image/jpeg' } as unknown as Blob);
  return form;
}
