import type {PickedFile} from '../domain/transfer/bytes';

const pickedFile = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  open: async () => ({
    size: file.size,
    read: async (start, end) =>
      new Uint8Array(await file.slice(start, end).arrayBuffer()),
  }),
  // A browser reads the file where it is.
  release: () => Promise.resolve(),
});

export function pickFiles({
  multiple,
}: {
  multiple: boolean;
}): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = multiple;
  input.hidden = true;
  // Safari sends no events to an input outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    const settle = () => {
      resolve([...(input.files ?? [])].map(pickedFile));
      input.remove();
    };
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    input.click();
  });
}
