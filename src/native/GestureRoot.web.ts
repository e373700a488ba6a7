// In a browser gestures need no root, so their library loads with the editor.
export {Fragment as GestureRoot} from 'react';
