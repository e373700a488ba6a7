import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {nameProblem} from '../../domain/names';
import {
  TEMPLATE_IDS,
  TEMPLATE_TITLES,
  type Project,
  type TemplateId,
} from '../../domain/project/projects';
import {createProject, projectNames} from '../../stores/projects';
import {
  Button,
  chosenProps,
  Icon,
  ListRow,
  namedByTitle,
  SectionLabel,
  Sheet,
  TextField,
  useNameForm,
} from '../common';
import {TEMPLATE_GLYPHS} from './templateGlyphs';

const SUMMARIES: Record<TemplateId, string> = {
  blank: 'A page, a style sheet and a script',
  bootstrap: 'Navbar, grid and cards; works offline',
  landing: 'A finished one-page site to make yours',
};

interface NewProjectSheetProps {
  onCreated(project: Project): void;
  onClose(): void;
}

export function NewProjectSheet({onCreated, onClose}: NewProjectSheetProps) {
  const [template, setTemplate] = useState<TemplateId>('blank');
  const {field, submit} = useNameForm({
    problemWith: typed => nameProblem(typed, projectNames()),
    async onSubmit(name) {
      const project = await createProject(name, template);
      onClose();
      onCreated(project);
    },
  });

  return (
    <Sheet
      title="New project"
      onClose={onClose}
      footer={<Button label="Create project" onPress={submit} />}
    >
      <TextField label="Project name" placeholder="My first site" {...field} />
      <SectionLabel>Template</SectionLabel>
      {TEMPLATE_IDS.map(id => {
        const chosen = id === template;
        return (
          <ListRow
            key={id}
            naming={namedByTitle(
              TEMPLATE_TITLES[id],
              SUMMARIES[id],
              chosenProps(chosen),
            )}
            glyph={TEMPLATE_GLYPHS[id]}
            title={TEMPLATE_TITLES[id]}
            detail={SUMMARIES[id]}
            border={chosen ? 'brand' : undefined}
            trailing={
              <Icon
                glyph={chosen ? CircleCheck : Circle}
                tone={chosen ? 'brand' : 'inkFaint'}
              />
            }
            onPress={() => setTemplate(id)}
          />
        );
      })}
    </Sheet>
  );
}
