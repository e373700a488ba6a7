import {memo} from 'react';
import {useTheme} from '../../../theme';
import {ColorPools} from './Frost';
import {Layer} from './Layer';
import {Rules} from './Rules';

/** What a look draws behind a whole screen. */
export const Backdrop = memo(() => {
  const {look, colors} = useTheme();
  switch (look) {
    case 'glass':
      return (
        <Layer>
          <ColorPools opacity={1} />
        </Layer>
      );
    case 'terminal':
      return <Rules color={colors.ink} spacing={3} opacity={0.05} />;
    case 'doodle':
      return <Rules color={colors.keyword} spacing={28} opacity={0.13} />;
    default:
      return null;
  }
});
