import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Bold from 'lucide-react-native/icons/bold';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import ListTodo from 'lucide-react-native/icons/list-todo';
import ListX from 'lucide-react-native/icons/list-x';
import MessageSquareCode from 'lucide-react-native/icons/message-square-code';
import SquareDashedText from 'lucide-react-native/icons/square-dashed-text';
import type {TextType} from '../../domain/project/fileTypes';
import type {NamedKey} from '../../protocol/editor';
import type {EditorCommand} from '../../stores/editor';
import type {Glyph} from '../common';

export interface CommandKey {
  label: string;
  glyph: Glyph;
  command: EditorCommand;
}

/** A key with nothing but a label types that label. */
export interface RowKey extends Partial<CommandKey> {
  label: string;
  press?: NamedKey;
  repeats?: boolean;
}

const TAB: RowKey = {label: 'Tab', glyph: ArrowRightToLine, press: 'Tab'};

const SIDEWAYS: RowKey[] = [
  {label: 'Left', glyph: ArrowLeft, press: 'ArrowLeft', repeats: true},
  {label: 'Right', glyph: ArrowRight, press: 'ArrowRight', repeats: true},
];

const FURTHER: RowKey[] = [
  {label: 'Up', glyph: ArrowUp, press: 'ArrowUp', repeats: true},
  {label: 'Down', glyph: ArrowDown, press: 'ArrowDown', repeats: true},
  {label: 'Start of line', glyph: ChevronsLeft, press: 'Home'},
  {label: 'End of line', glyph: ChevronsRight, press: 'End'},
  {label: 'Outdent', glyph: ArrowLeftToLine, command: 'outdent'},
  {label: 'Select all', glyph: SquareDashedText, command: 'selectAll'},
];

const MARKDOWN: RowKey[] = [
  {label: 'Bold', glyph: Bold, command: 'bold'},
  {label: 'Italic', glyph: Italic, command: 'italic'},
  {label: 'Link', glyph: Link, command: 'link'},
  {label: 'Task', glyph: ListTodo, command: 'task'},
];

const COMMENT: CommandKey = {
  label: 'Toggle comment',
  glyph: MessageSquareCode,
  command: 'toggleComment',
};

export const lineCommands = (language: TextType): CommandKey[] => [
  ...(language === 'json' || language === 'text' ? [] : [COMMENT]),
  {label: 'Move line up', glyph: ArrowUpFromLine, command: 'moveLineUp'},
  {label: 'Move line down', glyph: ArrowDownFromLine, command: 'moveLineDown'},
  {label: 'Duplicate line', glyph: CopyPlus, command: 'duplicateLine'},
  {label: 'Delete line', glyph: ListX, command: 'deleteLine'},
];

const MARKUP = ['<>/="', '!#.-:123'] as const;

/** The symbols that are in sight at once, and those one swipe away. */
const FAVOURITES: Record<TextType, readonly [string, string]> = {
  html: MARKUP,
  svg: MARKUP,
  css: ['{}:;-', '.#%(),01'],
  js: ['(){=;', `.'}[],+>`],
  json: ['{}":,', '[].-0123'],
  php: ['$();=', `{}'"<?>-`],
  md: ['#-', '*`>[]|1.'],
  text: [',.-:"', "'()/!?12"],
};

/** Every row ends with the rest, so the system's symbol pages are never needed. */
const EVERY_SYMBOL = '0123456789<>/="\'{}:;()[].,-_#!?&|+*%$@`\\^~';

const typing = (symbols: Iterable<string>) =>
  Array.from(symbols, label => ({label}));

export function keysFor(language: TextType): RowKey[] {
  const [first, second] = FAVOURITES[language];
  const rest = [...EVERY_SYMBOL].filter(
    symbol => !(first + second).includes(symbol),
  );
  return [
    TAB,
    ...typing(first),
    ...(language === 'md' ? MARKDOWN : []),
    ...SIDEWAYS,
    ...typing(second),
    ...FURTHER,
    ...lineCommands(language),
    ...typing(rest),
  ];
}
