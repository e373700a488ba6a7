import type {SiteFile} from '../domain/site';

export type AssistPart = 'checks' | 'format' | 'emmet' | 'suggestions';

export interface ListedProblem {
  line: number;
  column: number;
  message: string;
  severity: 'error' | 'warning';
}

export interface TagSummary {
  definition: string;
  example: string;
}

/** What the editor page can ask the app, by topic. */
export interface AssistAnswers {
  /** Null when the text belongs to no project. */
  files: SiteFile[] | null;
  /** The subject is a file's path. */
  text: string;
  /** The subject is a tag's name. */
  tag: TagSummary | null;
}

export type AssistTopic = keyof AssistAnswers;

export type FromAssist =
  | {type: 'ask'; id: number; topic: AssistTopic; subject: string}
  | {type: 'openTag'; tag: string};

/** The outcome of a numbered request, from the app or from a worker. */
export type Reply = {id: number; value: unknown} | {id: number; error: string};

export type ToAssist =
  | ({type: 'reply'} & Reply)
  | {type: 'configured'; opensTags: boolean}
  | {type: 'filesChanged'};
