import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  joinPath,
  pathProblem,
  tidyPath,
  withExtension,
} from '../../domain/project/fileNames';
import {
  CODE_TYPES,
  fileTypeOf,
  type FileType,
} from '../../domain/project/fileTypes';
import {newFileProblem} from '../../domain/project/treeProblems';
import {createFile} from '../../stores/workspace';
import {addFromDevice} from '../../stores/workspace/assets';
import {space} from '../../theme';
import {Button, Choices, Sheet, Text, TextField, useNameForm} from '../common';
import type {ProjectProps} from './projectProps';

const TYPES = CODE_TYPES.map(value => ({value, label: value.toUpperCase()}));

export function AddFileSheet({
  workspace,
  project,
  folder,
  onClose,
}: ProjectProps & {folder: string; onClose(): void}) {
  const [chosen, setChosen] = useState<FileType>('html');
  const pathOf = (name: string) =>
    joinPath(folder, withExtension(tidyPath(name), chosen));
  const problemWith = (name: string) =>
    pathProblem(tidyPath(name)) ??
    newFileProblem(project.tree.getState(), pathOf(name));
  const {typed, field, submit} = useNameForm({
    problemWith,
    async onSubmit(name) {
      const file = await createFile(project, pathOf(name));
      onClose();
      await workspace.jumpTo({path: file.name, line: 1});
    },
  });
  const path = pathOf(typed);

  return (
    <Sheet
      title={folder === '' ? 'New file' : `New file in ${folder}`}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label="From device"
            glyph={ImagePlus}
            variant="secondary"
            style={styles.button}
            onPress={() => {
              onClose();
              addFromDevice(workspace, folder);
            }}
          />
          <Button label="Create file" style={styles.button} onPress={submit} />
        </View>
      }
    >
      <TextField label="File name" placeholder="about" code {...field} />
      <Choices<FileType>
        label="File type"
        choices={TYPES}
        value={fileTypeOf(path) ?? chosen}
        onChange={setChosen}
      />
      <Text variant="small" tone="inkFaint">
        {problemWith(typed) === null
          ? `Creates ${path}`
          : 'A name such as css/site puts the file in a folder.'}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: space.s},
  button: {flex: 1},
});
