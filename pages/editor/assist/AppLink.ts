import type {
  AssistAnswers,
  AssistTopic,
  FromAssist,
  ToAssist,
} from '../../../src/protocol/assist';
import {Requests} from '../../../src/protocol/requests';

/** The page's way to the tag reference and to the project's other files. */
export class AppLink {
  opensTags = false;
  private readonly requests = new Requests();
  private readonly listeners = new Set<() => void>();
  private knownFiles?: Promise<AssistAnswers['files']>;

  constructor(private readonly send: (message: FromAssist) => void) {}

  ask<Topic extends AssistTopic>(topic: Topic, subject = '') {
    return this.requests.ask<AssistAnswers[Topic]>(id =>
      this.send({type: 'ask', id, topic, subject}),
    );
  }

  /** Kept until files come or go, so the stamps may be old. */
  files() {
    return (this.knownFiles ??= this.ask('files'));
  }

  openTag(tag: string) {
    this.send({type: 'openTag', tag});
  }

  onFilesChanged(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  receive(message: ToAssist) {
    if (message.type === 'reply') {
      this.requests.settle(message);
      return;
    }
    if (message.type === 'configured') {
      this.opensTags = message.opensTags;
    }
    this.knownFiles = undefined;
    this.listeners.forEach(listener => listener());
  }
}
