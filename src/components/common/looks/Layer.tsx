import {useId, useState, type PropsWithChildren, type ReactNode} from 'react';
import {Platform, StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import Svg, {G} from 'react-native-svg';

export interface Size {
  width: number;
  height: number;
}

/** An id for a gradient or pattern, unique in the browser's one document. */
export const usePaintId = () => `paint${useId().replace(/\W/g, '')}`;

function useSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    layout.width > 0 && setSize(layout);
  return {size, onLayout};
}

/** A drawing that fills its parent, behind the content. */
export function Layer({
  radius = 0,
  children,
}: PropsWithChildren<{radius?: number}>) {
  // Phones work out percentages in a drawing again only when these props change.
  const {size, onLayout} = useSize();
  return (
    <View
      aria-hidden
      style={[styles.layer, styles.clipped, {borderRadius: radius}]}
      onLayout={Platform.OS === 'web' ? undefined : onLayout}
    >
      <Svg
        width={size ? Math.ceil(size.width) : '100%'}
        height={size ? Math.ceil(size.height) : '100%'}
      >
        {children}
      </Svg>
    </View>
  );
}

const OVERHANG = 8;

/** A drawing that needs its parent's size, and may reach a little past it. */
export function OutlineLayer({
  renderOutline,
}: {
  renderOutline(size: Size): ReactNode;
}) {
  const {size, onLayout} = useSize();
  return (
    <View aria-hidden style={styles.layer} onLayout={onLayout}>
      {size && (
        <View style={styles.overhang}>
          <Svg
            width={size.width + 2 * OVERHANG}
            height={size.height + 2 * OVERHANG}
          >
            <G transform={`translate(${OVERHANG} ${OVERHANG})`} fill="none">
              {renderOutline(size)}
            </G>
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  clipped: {overflow: 'hidden'},
  overhang: {position: 'absolute', top: -OVERHANG, left: -OVERHANG},
});
