import {StyleSheet} from 'react-native';
import {baseNameOf} from '../../domain/project/fileNames';
import type {Place} from '../../protocol/previewReports';
import {describePlace} from '../../protocol/previewStops';
import {space} from '../../theme';
import {Tappable, Text} from '../common';
import type {SessionProps} from './props';

export function PlaceLink({
  place,
  onJump,
}: {place: Place} & Pick<SessionProps, 'onJump'>) {
  const name = (
    <Text
      variant="caption"
      tone={onJump ? 'onTint' : 'inkFaint'}
      numberOfLines={1}
      ellipsizeMode="head"
      style={styles.name}
    >
      {describePlace({...place, path: baseNameOf(place.path)})}
    </Text>
  );
  return onJump ? (
    <Tappable
      aria-label={describePlace(place)}
      radius="small"
      onPress={() => onJump(place)}
    >
      {name}
    </Tappable>
  ) : (
    name
  );
}

const styles = StyleSheet.create({
  name: {maxWidth: 140, padding: space.s},
});
