import {memo} from 'react';
import {StyleSheet, Text as Span} from 'react-native';
import type {ColorName} from '../../../domain/appearance';
import {describeChildren, labelOf} from '../../../domain/tree/labels';
import type {TreeNode} from '../../../domain/tree/nodes';
import {pressNode} from '../../../stores/tree';
import {themedStyle, useTheme} from '../../../theme';
import {Text, TreeRow} from '../../common';

// Further in, the label needs the room more than the count needs its noun.
const DEEPEST_WORDED_COUNT = 4;

const toned = themedStyle(({colors}, tone: ColorName) => ({
  color: colors[tone],
}));

interface NodeRowProps {
  node: TreeNode;
  depth: number;
  /** Its children are still being counted. */
  unfinished: boolean;
  expanded: boolean;
  selected: boolean;
  pattern?: RegExp;
}

function Marked({text, pattern}: {text: string; pattern: RegExp}) {
  const {colors} = useTheme();
  const match = pattern.exec(text);
  if (!match) {
    return text;
  }
  return (
    <>
      {text.slice(0, match.index)}
      <Span style={{backgroundColor: colors.button, color: colors.onButton}}>
        {match[0]}
      </Span>
      {text.slice(match.index + match[0].length)}
    </>
  );
}

function Row({
  node,
  depth,
  unfinished,
  expanded,
  selected,
  pattern,
}: NodeRowProps) {
  const theme = useTheme();
  const parts = labelOf(node, pattern).filter(([text]) => text !== '');
  const label = parts.map(([text]) => text).join('');
  const count = unfinished ? '' : describeChildren(node);
  return (
    <TreeRow
      aria-label={count ? `${label}, ${count}` : label}
      accessibilityHint={`Level ${depth + 1}`}
      depth={depth}
      expanded={node.childCount > 0 ? expanded : undefined}
      selected={selected}
      onPress={() => pressNode(node)}
    >
      <Text variant="code" numberOfLines={1} style={styles.label}>
        {parts.map(([text, tone], index) => (
          <Span key={index} style={toned(theme, tone)}>
            {pattern ? <Marked text={text} pattern={pattern} /> : text}
          </Span>
        ))}
      </Text>
      {count !== '' && (
        <Text variant="caption" tone="inkFaint" style={styles.count}>
          {depth > DEEPEST_WORDED_COUNT && node.childCount > 0
            ? node.childCount
            : count}
        </Text>
      )}
    </TreeRow>
  );
}

export const NodeRow = memo(Row);

const styles = StyleSheet.create({
  label: {flex: 1},
  count: {flexShrink: 0, marginLeft: 2},
});
