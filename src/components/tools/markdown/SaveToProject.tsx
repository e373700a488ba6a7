import {useState} from 'react';
import {
  markdownFileName,
  markdownFileProblem,
  suggestedFileName,
} from '../../../domain/markdown/markdownFiles';
import type {Project} from '../../../domain/project/projects';
import {saveToProject} from '../../../stores/documents/sending';
import type {Draft} from '../../../stores/drafts';
import {NameDialog} from '../../common';
import {ProjectPicker} from '../../projects';

interface SaveToProjectProps {
  title: string;
  draft: Draft;
  /** The choice of project shows while this is true; the file's name follows it. */
  choosing: boolean;
  onChosen(): void;
}

export function SaveToProject({
  title,
  draft,
  choosing,
  onChosen,
}: SaveToProjectProps) {
  const [project, setProject] = useState<Project | null>(null);

  if (project) {
    return (
      <NameDialog
        title={`Save to ${project.name}`}
        label="File name"
        verb="Save"
        code
        initial={suggestedFileName(title)}
        problemWith={markdownFileProblem}
        // Not awaited: this dialog must close before any question about a clash.
        onSubmit={async typed => {
          saveToProject(draft, project, markdownFileName(typed));
        }}
        onClose={() => setProject(null)}
      />
    );
  }
  return choosing && <ProjectPicker onPick={setProject} onClose={onChosen} />;
}
