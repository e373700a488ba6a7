import * as v from 'valibot';
import type {Theme} from '../domain/appearance';

export interface PageRequest {
  title: string;
  text: string;
  /** The exported page follows its reader's system. */
  themes: Record<'light' | 'dark', Theme>;
}

export type ToMarkdown =
  | {type: 'theme'; theme: Theme}
  | {type: 'show'; text: string}
  | ({type: 'export'; id: string} & PageRequest);

export const FromMarkdown = v.variant('type', [
  v.object({type: v.literal('ready')}),
  v.object({type: v.literal('shown'), error: v.optional(v.string())}),
  v.object({type: v.literal('link'), address: v.string()}),
  v.object({type: v.literal('exported'), id: v.string(), html: v.string()}),
  v.object({type: v.literal('refused'), id: v.string(), error: v.string()}),
]);
export type FromMarkdown = v.InferOutput<typeof FromMarkdown>;
