import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Bug from 'lucide-react-native/icons/bug';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hammer from 'lucide-react-native/icons/hammer';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type {ItemSummary} from '../../domain/learning/course';
import {useLearning} from '../../stores/learning';
import {Icon, ListRow} from '../common';

const CHALLENGES = {
  write: {glyph: PencilLine, about: 'Write it yourself'},
  complete: {glyph: Puzzle, about: 'Complete the code'},
  debug: {glyph: Bug, about: 'Find the bug'},
  build: {glyph: Hammer, about: 'Put it all together'},
};

const STATUSES = {
  not_started: undefined,
  in_progress: {words: 'In progress', glyph: CircleDashed, tone: 'brand'},
  done: {words: 'Done', glyph: CircleCheck, tone: 'good'},
  done_with_help: {words: 'Done with help', glyph: CircleCheck, tone: 'warn'},
} as const;

interface ItemRowProps {
  item: ItemSummary;
  onOpen(item: ItemSummary): void;
}

export function ItemRow({item, onOpen}: ItemRowProps) {
  const status = useLearning(
    ({progress}) => STATUSES[progress[item.id]?.status ?? 'not_started'],
  );
  const {type, glyph, about} =
    item.type === 'lesson'
      ? {type: 'Lesson', glyph: BookOpenText, about: `${item.stepCount} steps`}
      : {type: 'Challenge', ...CHALLENGES[item.kind]};

  return (
    <ListRow
      glyph={glyph}
      title={item.title}
      detail={`${type} · ${status?.words ?? about}`}
      trailing={
        status && <Icon glyph={status.glyph} size={20} tone={status.tone} />
      }
      onPress={() => onOpen(item)}
    />
  );
}
