import {useCallback, useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import type {FileTab} from '../../domain/project/fileTabs';
import {space, useReducedMotion} from '../../theme';

export const TAB_SPACING = {paddingHorizontal: space.s, gap: space.xs};

/** Scrolls the shown tab to the middle of its strip. Measuring renders nothing. */
export function useCentredTab(tabs: FileTab[], shownId: string | undefined) {
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);
  const stripWidth = useRef(0);
  const [widths] = useState(() => new Map<string, number>());
  const centre = useRef(() => {});

  useEffect(() => {
    centre.current = () => {
      const {paddingHorizontal: padding, gap} = TAB_SPACING;
      const room = stripWidth.current;
      let left: number = padding;
      let middle: number | undefined;
      for (const {file} of tabs) {
        const width = widths.get(file.id) ?? 0;
        middle = file.id === shownId ? left + width / 2 : middle;
        left += width + gap;
      }
      if (middle !== undefined && room > 0 && left - gap + padding > room) {
        strip.current?.scrollTo({x: Math.max(0, middle - room / 2), animated});
      }
    };
    centre.current();
  }, [tabs, shownId, widths, animated]);

  const onTabWidth = useCallback(
    (id: string, width: number) => {
      widths.set(id, width);
      centre.current();
    },
    [widths],
  );

  function onStripLayout({nativeEvent}: LayoutChangeEvent) {
    stripWidth.current = nativeEvent.layout.width;
    centre.current();
  }

  return {strip, onStripLayout, onTabWidth};
}
