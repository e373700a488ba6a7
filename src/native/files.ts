import type {PickedFile} from '../domain/transfer/bytes';

/** Opens the system's picker. Gives no files if the user cancels. */
export async function pickFiles({
  multiple,
}: {
  multiple: boolean;
}): Promise<PickedFile[]> {
  // Loaded on first use, since both libraries start their native modules on import.
  const {errorCodes, isErrorWithCode, pick, types} =
    await import('@react-native-documents/picker');
  const {pickedDocument} = await import('./pickedDocument');
  try {
    // Narrower types would grey out .js and .md files.
    const documents = await pick({
      mode: 'import',
      type: types.allFiles,
      allowMultiSelection: multiple,
    });
    return documents.map(pickedDocument);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}
