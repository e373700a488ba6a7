import {useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {groupDigits} from '../../../domain/text/wording';
import {ancestorsOf, isUnfinished} from '../../../domain/tree/nodes';
import type {Outline} from '../../../domain/tree/outline';
import {noteRowsDrawn, useTreeView} from '../../../stores/tree';
import {treeRowLayout} from '../../common';
import {NodeRow} from './NodeRow';
import {Stepper} from './Stepper';

// Layout engines lose their precision on lists many millions of pixels tall.
const PAGE_ROWS = 50_000;

export function NodeList({outline}: {outline: Outline}) {
  const {tree, expanded, rows} = outline;
  const selected = useTreeView(state => state.selected);
  const pattern = useTreeView(state => state.found?.pattern);
  const scrollTo = useTreeView(state => state.scrollTo);
  const list = useRef<FlatList<number>>(null);
  const scrolledTo = useRef<typeof scrollTo>(undefined);
  const [page, setPage] = useState(0);

  const pageCount = Math.ceil(rows.length / PAGE_ROWS);
  if (page >= pageCount) {
    setPage(pageCount - 1);
  }
  const first = page * PAGE_ROWS;
  const shown = useMemo(
    () => rows.subarray(first, first + PAGE_ROWS),
    [rows, first],
  );

  useEffect(() => {
    const frame = requestAnimationFrame(noteRowsDrawn);
    return () => cancelAnimationFrame(frame);
  }, [tree]);

  useEffect(() => {
    const wanted = scrollTo !== scrolledTo.current && scrollTo?.node;
    const row = wanted ? rows.indexOf(wanted.id) : -1;
    if (row < 0) {
      return;
    }
    if (Math.floor(row / PAGE_ROWS) !== page) {
      return setPage(Math.floor(row / PAGE_ROWS));
    }
    // The list can go there only once it has grown to its new height.
    const frame = requestAnimationFrame(() => {
      scrolledTo.current = scrollTo;
      list.current?.scrollToIndex({
        index: row % PAGE_ROWS,
        viewPosition: 0.4,
        animated: false,
      });
    });
    return () => cancelAnimationFrame(frame);
  }, [scrollTo, rows, page]);

  return (
    <>
      <FlatList
        key={page}
        ref={list}
        role="group"
        aria-label="Tree"
        style={styles.list}
        data={shown}
        keyExtractor={String}
        getItemLayout={treeRowLayout}
        initialNumToRender={14}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        renderItem={({item: id}) => {
          const node = tree.nodes[id];
          return node ? (
            <NodeRow
              node={node}
              depth={ancestorsOf(node).length}
              unfinished={isUnfinished(tree, node)}
              expanded={expanded[id] === 1}
              selected={node === selected}
              pattern={pattern}
            />
          ) : null;
        }}
      />
      {pageCount > 1 && (
        <Stepper
          line="top"
          noun="rows"
          status={`Rows ${groupDigits(first + 1)}–${groupDigits(first + shown.length)} of ${groupDigits(rows.length)}`}
          onStep={step => setPage((page + step + pageCount) % pageCount)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
