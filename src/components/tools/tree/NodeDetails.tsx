import Copy from 'lucide-react-native/icons/copy';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {describeChildren, wholeLetters} from '../../../domain/tree/labels';
import {attributesOf, type TreeNode} from '../../../domain/tree/nodes';
import {pathOf} from '../../../domain/tree/paths';
import {copyText} from '../../../stores/clipboard';
import {useTreeView, wholeTree} from '../../../stores/tree';
import {space} from '../../../theme';
import {
  Bar,
  Button,
  IconButton,
  SectionLabel,
  Sheet,
  Surface,
  Text,
} from '../../common';

const LONGEST_STRIP_PATH = 50;
const LONGEST_SHOWN_VALUE = 2000;

function Copyable({label, text}: {label: string; text: string}) {
  if (text === '') {
    return null;
  }
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Surface kind="control" radius="medium" style={styles.box}>
        <Text selectable variant="code" style={styles.value}>
          {wholeLetters(text.slice(0, LONGEST_SHOWN_VALUE))}
          {text.length > LONGEST_SHOWN_VALUE && '…'}
        </Text>
        <IconButton
          label={`Copy ${label.toLowerCase()}`}
          glyph={Copy}
          variant="plain"
          onPress={() => copyText(label, text)}
        />
      </Surface>
    </>
  );
}

function titleOf(node: TreeNode): string {
  const kind =
    node.kind === 'element'
      ? `<${node.name}>`
      : node.kind.replace(/^./, letter => letter.toUpperCase());
  const count = describeChildren(node);
  return count ? `${kind} with ${count}` : kind;
}

/** The selected node's path, and a sheet with all that its row had no room for. */
export function NodeDetails() {
  const tree = useTreeView(wholeTree);
  const node = useTreeView(state => state.selected);
  const path = useMemo(() => tree && node && pathOf(tree, node), [tree, node]);
  const [open, setOpen] = useState(false);

  if (!node || !path) {
    return null;
  }
  return (
    <Bar line="top" style={styles.strip}>
      <Text variant="code" tone="inkSoft" numberOfLines={2} style={styles.path}>
        {path.length > LONGEST_STRIP_PATH && '…'}
        {wholeLetters(path.slice(-LONGEST_STRIP_PATH))}
      </Text>
      <Button
        label="Details"
        variant="tinted"
        compact
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={titleOf(node)} onClose={() => setOpen(false)}>
          <Copyable label="Path" text={path} />
          <Copyable
            label="Attributes"
            text={attributesOf(node)
              .map(([name, value]) => `${name}="${value}"`)
              .join('\n')}
          />
          <Copyable
            label={tree?.format === 'html' ? 'Text' : 'Value'}
            text={node.value}
          />
        </Sheet>
      )}
    </Bar>
  );
}

const styles = StyleSheet.create({
  strip: {paddingHorizontal: space.m, gap: space.s},
  path: {flex: 1, fontSize: 12, lineHeight: 16},
  box: {flexDirection: 'row', alignItems: 'flex-start'},
  value: {flex: 1, minWidth: 0, padding: space.m, paddingRight: 0},
});
