import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {SectionLabel, Surface} from '../common';

interface OptionGroupProps {
  title: string;
  children: ReactNode;
}

/** A labelled card of rows, parted by hairlines. */
export function OptionGroup({title, children}: OptionGroupProps) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Surface>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: 14},
});
