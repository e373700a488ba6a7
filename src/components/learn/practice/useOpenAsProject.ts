import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Sample} from '../../../domain/learning/samples';
import {createSampleProject} from '../../../stores/learning/sampleProject';
import {attempt} from '../../../stores/toasts';

/** Props for a button that copies code into a new project and opens it. */
export function useOpenAsProject(
  name: string,
  sample: () => Sample | Promise<Sample>,
) {
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);

  async function onPress() {
    setBusy(true);
    const project = await attempt(
      'The project could not be created.',
      async () => createSampleProject(name, await sample()),
    );
    setBusy(false);
    if (project) {
      navigation.dispatch(StackActions.push('Editor', {projectId: project.id}));
    }
  }

  return {disabled: busy, onPress};
}
